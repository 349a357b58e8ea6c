import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { AppText } from './AppText';
import { Button } from './Button';
import { Note } from './Note';
import { Sheet } from './Sheet';

interface Props {
  open: boolean;
  title: string;
  line: string;
  confirmLabel: string;
  busy?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is lost for good. */
export const ConfirmSheet: FC<Props> = ({
  line,
  confirmLabel,
  busy,
  error,
  onConfirm,
  ...sheet
}) => {
  const { t, explain } = useWords();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            kind="danger"
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            kind="plain"
            label={t('common.cancel')}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <AppText tone="muted">{line}</AppText>
      {error !== undefined && <Note danger text={explain(error)} />}
    </Sheet>
  );
};
