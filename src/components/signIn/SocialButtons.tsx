import type { PendingLink } from '@remanso/core/model/signIn';
import type { FC } from 'react';
import { View } from 'react-native';
import { useSocialSignIn } from '../../hooks/account/useSocialSignIn';
import { useWords } from '../../hooks/useWords';
import { SPACE, themedStyles } from '../../theme';
import { AppText, Fill, Row } from '../common';
import { ProviderButton } from './ProviderButton';

interface Props {
  onProofNeeded: (link: PendingLink) => void;
}

export const SocialButtons: FC<Props> = ({ onProofNeeded }) => {
  const styles = useStyles();
  const { t } = useWords();
  const { options, busy } = useSocialSignIn(onProofNeeded);
  if (options.length === 0) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      <Row gap={SPACE.cards}>
        <Fill style={styles.rule} />
        <AppText variant="caption" tone="muted">
          {t('account.signIn.or')}
        </AppText>
        <Fill style={styles.rule} />
      </Row>
      {options.map(({ provider, start }) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={busy === provider}
          disabled={busy !== undefined}
          onPress={start}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  buttons: { gap: SPACE.cards },
  rule: { height: 1, backgroundColor: colors.hairline },
}));
