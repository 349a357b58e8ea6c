import type { FC, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from './AppText';
import { Fill, Row } from './Row';

/** In a narrower window, the longest greeting would wrap beside Home's actions. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

interface Props {
  title: string;
  overline?: string;
  /** Actions, at the trailing edge. */
  children?: ReactNode;
}

/** The top bar of a tab, which has a large title and no way back. */
export const TabTitle: FC<Props> = ({ title, overline, children }) => {
  const { width } = useWindowDimensions();
  return (
    <Row gap={0} style={styles.bar}>
      <Fill>
        {!!overline && (
          <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {overline}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={width < MIN_WIDTH_FOR_LARGE_TITLE ? 'figure' : 'title'}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 72,
    paddingLeft: SPACE.gutter,
    paddingRight: 10,
    paddingTop: SPACE.padding,
    paddingBottom: SPACE.chips,
  },
});
