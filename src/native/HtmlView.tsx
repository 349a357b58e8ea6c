import { useState, type FC } from 'react';
import { Platform, StyleSheet } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { FONTS } from '../theme';
import type { HtmlViewProps } from '../types/htmlView';

const FONT_DIRECTORY_URL =
  Platform.OS === 'android'
    ? 'file:///android_asset/fonts/'
    : `file://${BlobUtil.fs.dirs.MainBundleDir}/`;

const FONT_FACES = Object.values(FONTS)
  .map(name => `@font-face { font-family: ${name}; src: url(${name}.ttf) }`)
  .join('');

// Injected scripts are exempt from the document's Content Security Policy.
const HEIGHT_OBSERVER_SCRIPT = `
  new ResizeObserver(function () {
    window.ReactNativeWebView.postMessage(String(document.body.offsetHeight));
  }).observe(document.body);
  true;
`;

// A WebView of height 0 does not lay out its document, so reports no height.
const MIN_HEIGHT = 1;

/** iOS reports loading `source.html` as a navigation to `source.baseUrl`. */
const isInitialLoad = ({ url, navigationType }: WebViewNavigation): boolean =>
  navigationType === 'other' && url.startsWith('file://');

export const HtmlView: FC<HtmlViewProps> = ({
  html,
  title,
  height,
  onHeightChange,
  onLinkPress,
}) => {
  const [mountCount, setMountCount] = useState(0);

  // The OS may kill the renderer in the background, which blanks the WebView.
  const remountWebView = (): void => setMountCount(count => count + 1);

  const handleLoadRequest = (request: WebViewNavigation): boolean => {
    if (isInitialLoad(request)) {
      return true;
    }
    onLinkPress(request.url);
    return false;
  };

  return (
    <WebView
      key={mountCount}
      accessibilityLabel={title}
      source={{
        html: `${html}<style>${FONT_FACES}</style>`,
        baseUrl: FONT_DIRECTORY_URL,
      }}
      // The library passes any URL outside this list straight to Linking.openURL.
      originWhitelist={['*']}
      injectedJavaScript={HEIGHT_OBSERVER_SCRIPT}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      scrollEnabled={false}
      overScrollMode="never"
      // `html` already applies the system font scale.
      textZoom={100}
      containerStyle={[
        styles.container,
        { height: Math.max(height, MIN_HEIGHT) },
      ]}
      style={styles.webView}
      onMessage={({ nativeEvent }) => onHeightChange(Number(nativeEvent.data))}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onOpenWindow={({ nativeEvent }) => onLinkPress(nativeEvent.targetUrl)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
};

const styles = StyleSheet.create({
  container: { flex: 0 },
  webView: { backgroundColor: 'transparent' },
});
