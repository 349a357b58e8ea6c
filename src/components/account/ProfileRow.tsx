import type { Profile } from '@remanso/core/validation/profile';
import { useState, type FC } from 'react';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { useWords } from '../../hooks/useWords';
import { useChangeProfileMutation } from '../../services/account/AccountService';
import { Button, ListRow, Note, Sheet, type IconName } from '../common';
import {
  InterestsField,
  LanguageField,
  LevelField,
  NameField,
} from './ProfileFields';

const FIELDS = {
  displayName: NameField,
  language: LanguageField,
  interests: InterestsField,
  level: LevelField,
};

interface Props {
  name: keyof Profile;
  icon: IconName;
  line: string;
}

/** One answer from Onboarding, with the sheet that changes it. */
export const ProfileRow: FC<Props> = ({ name, icon, line }) => {
  const { t, explain } = useWords();
  const [open, setOpen] = useState(false);
  const [save, saving] = useChangeProfileMutation();
  const form = useProfileForm();
  const title = t(`account.profile.${name}`);
  const Field = FIELDS[name];

  const handleOpen = (): void => {
    // An unsaved name survives a dismissal; a selection restarts from the saved value.
    if (name !== 'displayName') {
      form.reset();
    }
    saving.reset();
    setOpen(true);
  };
  const handleSave = form.handleSubmit(async profile => {
    const { error } = await save({ [name]: profile[name] });
    setOpen(!!error);
  });

  return (
    <>
      <ListRow icon={icon} title={title} line={line} onPress={handleOpen} />
      <Sheet
        open={open}
        title={title}
        footer={
          <>
            {saving.error && <Note danger text={explain(saving.error)} />}
            <Button
              label={t('common.save')}
              busy={saving.isLoading}
              onPress={handleSave}
            />
          </>
        }
        onClose={() => setOpen(false)}
      >
        <Field control={form.control} />
      </Sheet>
    </>
  );
};
