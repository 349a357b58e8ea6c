import { usePreventRemove } from '@react-navigation/native';
import type { PendingLink } from '@remanso/core/model/signIn';
import { useState, type FC } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Page, TopBar } from '../components/common';
import { LegalLinks } from '../components/membership/LegalLinks';
import { BrandMark } from '../components/signIn/BrandMark';
import { CodeForm } from '../components/signIn/CodeForm';
import { EmailForm } from '../components/signIn/EmailForm';
import { ResendCode } from '../components/signIn/ResendCode';
import { SignInCard } from '../components/signIn/SignInCard';
import { SocialButtons } from '../components/signIn/SocialButtons';
import { useCodeRequest } from '../hooks/account/useCodeRequest';
import { useWords } from '../hooks/useWords';
import { SCREENS, type ScreenProps } from '../navigation/screens';
import {
  useEmailCodeMutation,
  useSignInMutation,
} from '../services/account/SignInService';

const MIN_HEIGHT_FOR_BRAND_MARK = 720;

export const SignInScreen: FC<ScreenProps<'Auth'>> = ({
  navigation,
  route,
}) => {
  const { t, language } = useWords();
  const [signIn] = useSignInMutation();
  const { sent, ask, startOver, ...asking } = useCodeRequest(
    useEmailCodeMutation(),
  );
  const [{ email, ticket }, setDraft] = useState<Partial<PendingLink>>({});
  const opening = ticket ? 'link' : (route.params?.intent ?? 'back');
  // The channel of an earlier code is unknown, but every code is e-mailed.
  const channel =
    sent?.isNewCode && sent.request.channel === 'sms' ? 'sms' : 'email';
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_BRAND_MARK;

  const handleChangeAddress = (): void => {
    setDraft({ ticket, email: sent?.request.email });
    startOver();
  };
  usePreventRemove(!!sent, handleChangeAddress);

  return (
    <Page
      header={
        <TopBar
          title={isCompact ? 'Remanso' : undefined}
          onBack={() => navigation.popTo(SCREENS.welcome)}
        />
      }
    >
      {!isCompact && <BrandMark />}
      {sent ? (
        <SignInCard
          key={sent.resendAt}
          title={t(`account.signIn.sent.${channel}.title`)}
          line={t(`account.signIn.sent.${channel}.line`, {
            email: sent.request.email,
          })}
        >
          <CodeForm
            submitLabel={t('account.signIn.submit')}
            onSubmit={code =>
              signIn({ email: sent.request.email, code, language, ticket })
            }
          />
          <ResendCode
            {...asking}
            resendAt={sent.resendAt}
            onResend={() => ask(sent.request)}
          />
          <Button
            kind="plain"
            label={t('account.signIn.otherAddress')}
            onPress={handleChangeAddress}
          />
        </SignInCard>
      ) : (
        <SignInCard
          title={t(`account.signIn.${opening}.title`)}
          line={t(`account.signIn.${opening}.line`)}
        >
          <EmailForm {...asking} suggested={email} onAsk={ask} />
          {!ticket && <SocialButtons onProofNeeded={setDraft} />}
        </SignInCard>
      )}
      {!sent && <LegalLinks />}
    </Page>
  );
};
