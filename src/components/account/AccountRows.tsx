import type { FC } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useSaveFile } from '../../hooks/useSaveFile';
import { useWords } from '../../hooks/useWords';
import { useSignInMethodsQuery } from '../../services/account/SignInService';
import { Card, ListRow } from '../common';
import { RowAccessory } from '../membership/RowAccessory';
import { TeacherStatusRow } from '../teaching/TeacherStatusRow';
import { DeletionRow } from './DeletionRow';
import { PhoneRow } from './PhoneRow';
import { SignOutRow } from './SignOutRow';

const DATA_FILE = {
  path: '/me/export',
  name: 'remanso-data.json',
  mimeType: 'application/json',
};

export const AccountRows: FC = () => {
  const { t } = useWords();
  const { phone } = useAccount().user;
  const { data: methods } = useSignInMethodsQuery();
  const { save, saving } = useSaveFile();

  return (
    <Card rows>
      <TeacherStatusRow />
      {(methods?.sms || phone) && <PhoneRow phone={phone} />}
      <ListRow
        icon="file-account-outline"
        title={t('account.settings.download')}
        line={t(
          saving
            ? 'account.settings.downloading'
            : 'account.settings.downloadLine',
        )}
        trailing={<RowAccessory icon="tray-arrow-down" isBusy={saving} />}
        disabled={saving}
        onPress={() => save(DATA_FILE)}
      />
      <SignOutRow />
      <DeletionRow />
    </Card>
  );
};
