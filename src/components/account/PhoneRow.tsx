import { useState, type FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { ListRow } from '../common';
import { PhoneSheet } from './PhoneSheet';

interface Props {
  phone: string | null;
}

export const PhoneRow: FC<Props> = ({ phone }) => {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="cellphone"
        title={t('account.phone.title')}
        line={phone ?? t('account.phone.none')}
        onPress={() => setOpen(true)}
      />
      <PhoneSheet open={open} phone={phone} onClose={() => setOpen(false)} />
    </>
  );
};
