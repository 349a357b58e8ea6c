import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Chip,
  Fill,
  Logo,
  Page,
  Row,
} from '../components/common';
import { BenefitCarousel } from '../components/welcome/BenefitCarousel';
import { useAppDispatch } from '../hooks/useStore';
import { useWords } from '../hooks/useWords';
import { LANGUAGE_NAMES } from '../i18n/languageNames';
import { SCREENS, type ScreenProps } from '../navigation/screens';
import { useSignInMethodsQuery } from '../services/account/SignInService';
import { languageChosen } from '../store/account/accountSlice';
import { SPACE } from '../theme';

export const WelcomeScreen: FC<ScreenProps<'Welcome'>> = ({ navigation }) => {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const otherLanguage = language === 'en' ? 'es' : 'en';
  // Asked for now, so that the next screen opens with all its buttons.
  useSignInMethodsQuery();

  return (
    <Page
      header={
        <Row gap={10} style={styles.header}>
          <Logo size={40} />
          <Fill>
            <AppText
              variant="figure"
              tone="brand"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              Remanso
            </AppText>
          </Fill>
          <Chip
            icon="translate"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => dispatch(languageChosen(otherLanguage))}
          />
        </Row>
      }
      footer={
        <>
          <Button
            label={t('account.welcome.trial')}
            onPress={() =>
              navigation.navigate(SCREENS.auth, { intent: 'trial' })
            }
          />
          <Button
            kind="plain"
            label={t('account.signIn.submit')}
            onPress={() => navigation.navigate(SCREENS.auth)}
          />
        </>
      }
    >
      <BenefitCarousel />
    </Page>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.chips },
});
