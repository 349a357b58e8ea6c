import { useState, type FC } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useWords } from '../../hooks/useWords';
import { SPACE, themedStyles } from '../../theme';
import { AppText, Row, Touchable } from '../common';
import { SceneArt } from './SceneArt';
import { SceneLayer } from './SceneLayer';
import { SCENES } from './scenes';
import { WelcomeHeader } from './WelcomeHeader';

interface Props {
  artHeight: number;
}

export const BenefitCarousel: FC<Props> = ({ artHeight }) => {
  const styles = useStyles();
  const { t } = useWords();
  const { width } = useWindowDimensions();
  const pager = useAnimatedRef<Animated.ScrollView>();
  const pageOffset = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    pageOffset.set(contentOffset.x / width);
    scheduleOnRN(setPageIndex, Math.round(contentOffset.x / width));
  });

  return (
    <View>
      {SCENES.map((scene, index) => (
        <SceneLayer key={scene.name} index={index} pageOffset={pageOffset}>
          <SceneArt scene={scene} width={width} height={artHeight} />
        </SceneLayer>
      ))}
      <Animated.ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
      >
        {SCENES.map(({ name }, index) => (
          <View
            key={name}
            aria-hidden={index !== pageIndex}
            style={[
              styles.slide,
              { width, paddingTop: artHeight + SPACE.gutter },
            ]}
          >
            <AppText role="heading" variant="headline" centered>
              {t(`account.welcome.${name}.title`)}
            </AppText>
            <AppText tone="muted" centered style={styles.description}>
              {t(`account.welcome.${name}.line`)}
            </AppText>
          </View>
        ))}
      </Animated.ScrollView>
      <Row role="tablist" gap={0} style={styles.indicators}>
        {SCENES.map(({ name }, index) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`account.welcome.${name}.title`)}
            aria-selected={index === pageIndex}
            style={styles.indicatorTarget}
            onPress={() => pager.current?.scrollTo({ x: index * width })}
          >
            <View
              style={[
                styles.indicator,
                index === pageIndex && styles.selectedIndicator,
              ]}
            />
          </Touchable>
        ))}
      </Row>
      <WelcomeHeader isOverDarkScene={!!SCENES[pageIndex]?.isDark} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  slide: { alignItems: 'center', gap: 6, paddingHorizontal: SPACE.gutter },
  description: { maxWidth: 320 },
  indicators: { justifyContent: 'center' },
  indicatorTarget: { justifyContent: 'center', paddingHorizontal: 4 },
  indicator: { height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  selectedIndicator: { backgroundColor: colors.brand },
}));
