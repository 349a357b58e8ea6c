import { useEffect, useState, type FC } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  InterestsField,
  LanguageField,
  LevelField,
  NameField,
} from '../components/account/ProfileFields';
import {
  AppText,
  Button,
  Fill,
  IconButton,
  Page,
  ProgressBar,
  Row,
  Section,
} from '../components/common';
import { useHardwareBack } from '../hooks/account/useHardwareBack';
import { useProfileForm } from '../hooks/account/useProfileForm';
import { useAppDispatch } from '../hooks/useStore';
import { useToast } from '../hooks/useToast';
import { useWords } from '../hooks/useWords';
import { useChangeProfileMutation } from '../services/account/AccountService';
import { languageChosen } from '../store/account/accountSlice';
import { signOut } from '../store/account/signOut';
import { SPACE } from '../theme';

const STEPS = ['you', 'interests', 'level'] as const;

export const OnboardingScreen: FC = () => {
  const { t } = useWords();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [save, { isLoading }] = useChangeProfileMutation();
  const { control, handleSubmit } = useProfileForm();
  const language = useWatch({ control, name: 'language' });
  const [step, setStep] = useState<(typeof STEPS)[number]>('you');
  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];
  const next = STEPS[index + 1];
  const place = t('account.onboarding.step', {
    step: index + 1,
    steps: STEPS.length,
  });

  const handleBack = previous && (() => setStep(previous));
  const handleContinue = handleSubmit(profile =>
    next ? setStep(next) : save(profile).unwrap().catch(toast.fail),
  );
  useHardwareBack(handleBack);
  useEffect(() => {
    dispatch(languageChosen(language));
  }, [dispatch, language]);

  return (
    <Page
      key={step}
      header={
        <Row style={styles.header}>
          <IconButton
            icon={previous ? 'arrow-left' : 'close'}
            label={t(previous ? 'common.back' : 'account.settings.signOut')}
            onPress={handleBack ?? (() => dispatch(signOut()))}
          />
          <Fill>
            <ProgressBar
              label={place}
              percent={((index + 1) / STEPS.length) * 100}
            />
          </Fill>
        </Row>
      }
      footer={
        <Button
          label={t('common.continue')}
          busy={isLoading}
          onPress={handleContinue}
        />
      }
    >
      <View style={styles.words}>
        <AppText variant="eyebrow" tone="brand">
          {place}
        </AppText>
        <AppText role="heading" variant="title">
          {t(`account.onboarding.${step}.title`)}
        </AppText>
        <AppText tone="muted">{t(`account.onboarding.${step}.line`)}</AppText>
      </View>
      {step === 'you' && (
        <>
          <NameField control={control} />
          <Section title={t('account.profile.language')}>
            <LanguageField control={control} />
          </Section>
        </>
      )}
      {step === 'interests' && <InterestsField control={control} />}
      {step === 'level' && <LevelField control={control} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingLeft: SPACE.chips,
    paddingRight: SPACE.gutter,
  },
  words: { gap: SPACE.chips },
});
