import type { FC } from 'react';
import { useAccount, useIsMember } from '../../hooks/useAccount';
import { useSaveFile } from '../../hooks/useSaveFile';
import { useWords } from '../../hooks/useWords';
import { ListRow } from '../common';
import { RowAccessory } from './RowAccessory';

interface Props {
  /** Undefined when this phone's store cannot sell the annual plan. */
  onUnlock?: () => void;
}

export const JournalRow: FC<Props> = ({ onUnlock }) => {
  const { t, language } = useWords();
  const { entitlement } = useAccount();
  const isMember = useIsMember();
  const { saving, save } = useSaveFile();

  if (!isMember || !entitlement.journalUnlocked) {
    return (
      <ListRow
        icon="notebook-outline"
        title={t('membership.journal.title')}
        line={t('membership.journal.locked')}
        trailing={<RowAccessory icon="lock-outline" />}
        onPress={onUnlock}
      />
    );
  }

  const handleDownload = (): Promise<void> =>
    save({
      path: `/journal?language=${language}`,
      name: t('membership.journal.fileName'),
      mimeType: 'application/pdf',
    });

  return (
    <ListRow
      icon="notebook-outline"
      title={t('membership.journal.title')}
      line={t('membership.journal.description')}
      trailing={<RowAccessory icon="tray-arrow-down" isBusy={saving} />}
      disabled={saving}
      onPress={handleDownload}
    />
  );
};
