import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { HtmlView } from '../../src/native/HtmlView';
import { sharing } from '../../src/native/sharing';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache', MainBundleDir: '/Remanso.app' },
    writeFile: jest.fn(),
    unlink: jest.fn(),
  },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));

describe('the native HtmlView', () => {
  const renderHtmlView = () => {
    const handlers = { onHeightChange: jest.fn(), onLinkPress: jest.fn() };
    render(
      <HtmlView
        html="<p>Breathe.</p>"
        title="Article"
        height={0}
        {...handlers}
      />,
    );
    return { webView: screen.getByLabelText('Article'), ...handlers };
  };

  test('loads its own document', () => {
    const { webView } = renderHtmlView();
    const request = {
      url: webView.props.source.baseUrl,
      navigationType: 'other',
    };

    expect(webView.props.onShouldStartLoadWithRequest(request)).toBe(true);
  });

  test('cancels a navigation and reports its URL', () => {
    const { webView, onLinkPress } = renderHtmlView();
    const request = { url: 'https://remanso.test/', navigationType: 'click' };

    expect(webView.props.onShouldStartLoadWithRequest(request)).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith(request.url);
  });

  test('reports the height that the document posts', () => {
    const { webView, onHeightChange } = renderHtmlView();

    fireEvent(webView, 'message', { nativeEvent: { data: '1840' } });

    expect(onHeightChange).toHaveBeenCalledWith(1840);
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'remounts the WebView after %s',
    eventName => {
      const { webView } = renderHtmlView();

      fireEvent(webView, eventName);

      expect(webView).not.toBeOnTheScreen();
      expect(screen.getByLabelText('Article')).toBeOnTheScreen();
    },
  );
});

describe('native sharing', () => {
  const image = { fileName: 'certificate.png', base64: 'iVBORw0KGgo=' };

  afterEach(() => jest.restoreAllMocks());

  test('shares the image as a file in the cache directory', async () => {
    Share.open.mockResolvedValue({ success: true });

    await sharing.shareImage(image);

    expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
      '/cache/certificate.png',
      image.base64,
      'base64',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/certificate.png',
      type: 'image/png',
      failOnCancel: false,
    });
  });

  test('on iOS, a dismissed share sheet saves nothing', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await sharing.saveImage(image)).toBe(false);
  });

  test('on Android, saving copies the image to Downloads', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    BlobUtil.MediaCollection.copyToMediaStore.mockResolvedValue('content://1');

    expect(await sharing.saveImage(image)).toBe(true);
    expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'certificate.png',
        mimeType: 'image/png',
      }),
      'Download',
      '/cache/certificate.png',
    );
  });
});
