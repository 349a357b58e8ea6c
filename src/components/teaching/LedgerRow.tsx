import { useNavigation } from '@react-navigation/native';
import type { CeuEntry } from '@remanso/core/model/teaching';
import { minutesOf } from '@remanso/core/rules/playback';
import { printedDay } from '@remanso/core/rules/printedDay';
import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { AppText, ListRow } from '../common';

interface Props {
  entry: CeuEntry;
}

export const LedgerRow: FC<Props> = ({ entry }) => {
  const { t, pick, language } = useWords();
  const navigation = useNavigation();
  const { hours, secondsPlayed, certificate } = entry;
  const sourceLabel =
    secondsPlayed === null
      ? t('teaching.ledger.training')
      : t('teaching.ledger.played', { minutes: minutesOf(secondsPlayed) });
  return (
    <ListRow
      icon={certificate ? 'certificate-outline' : 'school-outline'}
      title={pick(entry.title)}
      line={`${printedDay(entry.earnedOn, language)} · ${sourceLabel}`}
      trailing={
        <AppText variant="strong" tone="brand">
          {t('teaching.hours', { hours })}
        </AppText>
      }
      onPress={
        certificate &&
        (() => navigation.navigate(SCREENS.certificate, { id: certificate.id }))
      }
    />
  );
};
