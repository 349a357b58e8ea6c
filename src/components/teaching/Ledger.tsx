import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFindCourseAction } from '../../hooks/learning/useFindCourseAction';
import { useSaveFile } from '../../hooks/useSaveFile';
import { useWords } from '../../hooks/useWords';
import { useLedgerQuery } from '../../services/teaching/TeachingService';
import { SPACE } from '../../theme';
import { Button, Card, EmptyNotice, Section, Waiting } from '../common';
import { CategoryTotals } from './CategoryTotals';
import { LedgerRow } from './LedgerRow';
import { LedgerTotals } from './LedgerTotals';

const CSV_EXPORT = {
  path: '/ceu.csv',
  name: 'remanso-ceu.csv',
  mimeType: 'text/csv',
};

export const Ledger: FC = () => {
  const { t } = useWords();
  const findCourseAction = useFindCourseAction();
  const { save, saving } = useSaveFile();
  const {
    data: ledger,
    error,
    refetch,
  } = useLedgerQuery(undefined, { refetchOnMountOrArgChange: true });

  if (!ledger) {
    return <Waiting error={error} onRetry={refetch} />;
  }
  if (ledger.items.length === 0) {
    return (
      <>
        <LedgerTotals totals={ledger} />
        <EmptyNotice
          icon="certificate-outline"
          title={t('teaching.ledger.emptyTitle')}
          line={t('teaching.ledger.emptyLine')}
          action={findCourseAction}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.summary}>
        <LedgerTotals totals={ledger} />
        <Button
          kind="soft"
          icon="tray-arrow-down"
          label={t('teaching.ledger.export')}
          busy={saving}
          onPress={() => save(CSV_EXPORT)}
        />
      </View>
      <CategoryTotals totals={ledger} />
      <Section title={t('teaching.ledger.entries')}>
        <Card rows>
          {ledger.items.map(entry => (
            <LedgerRow key={entry.id} entry={entry} />
          ))}
        </Card>
      </Section>
    </>
  );
};

const styles = StyleSheet.create({ summary: { gap: SPACE.cards } });
