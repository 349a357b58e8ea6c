import { useState, type FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { ListRow, Sheet } from '../common';
import { PhoneForm } from './PhoneForm';

interface Props {
  phone: string | null;
}

export const PhoneRow: FC<Props> = ({ phone }) => {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const handleClose = (): void => setOpen(false);
  return (
    <>
      <ListRow
        icon="cellphone"
        title={t('account.phone.title')}
        line={phone ?? t('account.phone.none')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('account.phone.title')} onClose={handleClose}>
        <PhoneForm phone={phone} onDone={handleClose} />
      </Sheet>
    </>
  );
};
