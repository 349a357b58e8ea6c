import { useState, type FC } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Note } from '../components/common';
import { BenefitCarousel } from '../components/welcome/BenefitCarousel';
import { useAppSelector } from '../hooks/useStore';
import { useWords } from '../hooks/useWords';
import { SCREENS, type ScreenProps } from '../navigation/screens';
import { useSignInMethodsQuery } from '../services/account/SignInService';
import { selectSignOutReason } from '../store/account/accountSlice';
import { COLUMN, SPACE, themedStyles, TOUCH_TARGET } from '../theme';

const MIN_ART_HEIGHT = 240;
/** A slide's title and two lines of description, at font scale 1. */
const SLIDE_TEXT_HEIGHT = 90;

export const WelcomeScreen: FC<ScreenProps<'Welcome'>> = ({ navigation }) => {
  const styles = useStyles();
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  const signOutReason = useAppSelector(selectSignOutReason);
  const [carouselHeight, setCarouselHeight] = useState(0);
  const captionHeight =
    SPACE.gutter + SLIDE_TEXT_HEIGHT * fontScale + TOUCH_TARGET;
  // Prefetched, so that the sign-in screen opens with all its buttons.
  useSignInMethodsQuery();

  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <ScrollView
        bounces={false}
        onLayout={({ nativeEvent }) =>
          setCarouselHeight(previous => nativeEvent.layout.height || previous)
        }
      >
        {carouselHeight > 0 && (
          <BenefitCarousel
            artHeight={Math.max(MIN_ART_HEIGHT, carouselHeight - captionHeight)}
          />
        )}
      </ScrollView>
      <View style={styles.footer}>
        {signOutReason && (
          <Note text={t(`account.welcome.signedOut.${signOutReason}`)} />
        )}
        <Button
          label={t('account.welcome.trial')}
          onPress={() => navigation.navigate(SCREENS.auth, { intent: 'trial' })}
        />
        <Button
          kind="plain"
          label={t('account.signIn.submit')}
          onPress={() => navigation.navigate(SCREENS.auth)}
        />
      </View>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: {
    ...COLUMN,
    maxWidth: 480,
    gap: SPACE.chips,
    paddingHorizontal: SPACE.gutter,
    paddingTop: 4,
    paddingBottom: SPACE.cards,
  },
}));
