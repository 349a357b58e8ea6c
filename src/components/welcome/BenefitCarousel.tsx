import { useRef, useState, type FC } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { RADII, SPACE, themedStyles } from '../../theme';
import { AppText, Row, Touchable } from '../common';
import { SceneArt } from './SceneArt';
import { SCENES } from './scenes';

const SLIDES = Object.keys(SCENES) as (keyof typeof SCENES)[];

export const BenefitCarousel: FC = () => {
  const styles = useStyles();
  const { t } = useWords();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [shown, setShown] = useState(0);

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent: { layout } }) =>
          setWidth(layout.width || width)
        }
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setShown(Math.round(contentOffset.x / width))
        }
      >
        {SLIDES.map((slide, index) => (
          <View
            key={slide}
            aria-hidden={index !== shown}
            style={[styles.slide, { width }]}
          >
            <View style={styles.art}>
              <SceneArt scene={SCENES[slide]} />
            </View>
            <View style={styles.words}>
              <AppText role="heading" variant="headline" centered>
                {t(`account.welcome.${slide}.title`)}
              </AppText>
              <AppText tone="muted" centered>
                {t(`account.welcome.${slide}.line`)}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollView>
      <Row role="tablist" gap={0} style={styles.dots}>
        {SLIDES.map((slide, index) => (
          <Touchable
            key={slide}
            role="tab"
            aria-label={t(`account.welcome.${slide}.title`)}
            aria-selected={index === shown}
            style={styles.target}
            onPress={() => pager.current?.scrollTo({ x: index * width })}
          >
            <View style={[styles.dash, index === shown && styles.current]} />
          </Touchable>
        ))}
      </Row>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  carousel: {
    flexGrow: 1,
    marginHorizontal: -SPACE.gutter,
    marginBottom: -SPACE.gutter,
  },
  slide: { gap: SPACE.gutter, paddingHorizontal: SPACE.gutter },
  art: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
  words: { gap: 6 },
  dots: { justifyContent: 'center' },
  target: { justifyContent: 'center', paddingHorizontal: 4 },
  dash: { height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  current: { backgroundColor: colors.brand },
}));
