import type { Language } from '@remanso/core/model/language';
import { memo, useState, type FC } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useColors } from '../../theme';
import { Skeleton } from '../common';
import { buildArticleHtml } from './buildArticleHtml';

const ALLOWED_URL_SCHEME = /^(https?|mailto):/i;

interface Props {
  title: string;
  bodyHtml: string;
  language: Language;
  /** Reports the y coordinate of the body's bottom edge within its parent. */
  onBottomChange: (y: number) => void;
}

export const ArticleBody: FC<Props> = memo(
  ({ title, bodyHtml, language, onBottomChange }) => {
    const { HtmlView } = useDevice();
    const colors = useColors();
    const { fontScale } = useWindowDimensions();
    const openLink = useOpenLink();
    const [height, setHeight] = useState(0);
    const isLoaded = height > 0;

    const handleLayout = (event: LayoutChangeEvent): void => {
      if (isLoaded) {
        onBottomChange(event.nativeEvent.layout.y + height);
      }
    };

    const handleLinkPress = (url: string): void => {
      if (ALLOWED_URL_SCHEME.test(url)) {
        openLink(url);
      }
    };

    return (
      <>
        <View onLayout={handleLayout}>
          <HtmlView
            html={buildArticleHtml(bodyHtml, { language, colors, fontScale })}
            title={title}
            height={height}
            onHeightChange={setHeight}
            onLinkPress={handleLinkPress}
          />
        </View>
        {!isLoaded && <Skeleton rows={10} height={14} />}
      </>
    );
  },
);
