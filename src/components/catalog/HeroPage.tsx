import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type FC, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useColumnMargin } from '../../hooks/useLayout';
import { useWords } from '../../hooks/useWords';
import { RADII, SHADOWS, SPACE, TOUCH_TARGET, themedStyles } from '../../theme';
import { IconButton, Page, TopBar } from '../common';

const BACK_BUTTON_BOTTOM = SPACE.cards + TOUCH_TARGET;

interface Props {
  title: string;
  hero: ReactNode;
  children: ReactNode;
}

/** A back button floats over `hero`. A top bar replaces it once `hero` has scrolled away. */
export const HeroPage: FC<Props> = ({ title, hero, children }) => {
  const styles = useStyles();
  const { t } = useWords();
  const navigation = useNavigation();
  const isHeroInset = useColumnMargin() > 0;
  const heroHeight = useRef(Infinity);
  const [isPastHero, setIsPastHero] = useState(false);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    setIsPastHero(
      nativeEvent.contentOffset.y + BACK_BUTTON_BOTTOM > heroHeight.current,
    );

  return (
    <Page fixed>
      {isPastHero ? (
        <View style={styles.topBar}>
          <TopBar title={title} />
        </View>
      ) : (
        <IconButton
          raised
          icon="arrow-left"
          label={t('common.back')}
          style={[styles.backButton, isHeroInset && styles.insetBackButton]}
          onPress={navigation.goBack}
        />
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        <View
          style={isHeroInset && styles.insetHero}
          onLayout={({ nativeEvent }) => {
            heroHeight.current = nativeEvent.layout.height;
          }}
        >
          {hero}
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Page>
  );
};

const useStyles = themedStyles(colors => ({
  topBar: {
    position: 'absolute',
    width: '100%',
    zIndex: 1,
    backgroundColor: colors.page,
    boxShadow: SHADOWS.card,
  },
  backButton: {
    position: 'absolute',
    top: SPACE.cards,
    left: SPACE.padding,
    zIndex: 1,
  },
  insetBackButton: { margin: SPACE.gutter },
  insetHero: {
    margin: SPACE.gutter,
    marginBottom: 0,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
  content: { gap: SPACE.gutter, padding: SPACE.gutter },
}));
