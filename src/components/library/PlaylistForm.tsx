import { yupResolver } from '@hookform/resolvers/yup';
import { BENEFITS, type Benefit } from '@remanso/core/model/catalog';
import {
  MAX_PLAYLIST_NAME_LENGTH,
  MAX_PLAYLIST_POSE_TAGS,
  MAX_PLAYLIST_THEME_LENGTH,
  type Playlist,
} from '@remanso/core/model/playlists';
import {
  playlistDetailsSchema,
  type PlaylistDetails,
} from '@remanso/core/validation/playlists';
import { useEffect, useEffectEvent, useState, type FC } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { BenefitChips } from '../catalog/BenefitChips';
import { PosePicker } from '../catalog/PosePicker';
import {
  AppText,
  Button,
  DiscardChangesGuard,
  FormField,
  Note,
  Page,
  TopBar,
} from '../common';

interface Props {
  title: string;
  submitLabel: string;
  defaultValues: PlaylistDetails;
  /** Rejects with a `RequestError`, which the form shows. */
  onSubmit: (details: PlaylistDetails) => Promise<Playlist>;
  onSaved: (playlist: Playlist) => void;
}

export const PlaylistForm: FC<Props> = ({
  title,
  submitLabel,
  defaultValues,
  onSubmit,
  onSaved,
}) => {
  const { t, explain } = useWords();
  const [savedPlaylist, setSavedPlaylist] = useState<Playlist>();
  const [requestError, setRequestError] = useState<unknown>();
  const { control, handleSubmit, setFocus, setValue, formState } =
    useForm<PlaylistDetails>({
      resolver: yupResolver(playlistDetailsSchema),
      defaultValues,
      mode: 'onChange',
    });
  const theme = useWatch({ control, name: 'theme' });
  const poseTags = useController({ control, name: 'poseTags' });
  const getBenefitLabel = (benefit: Benefit): string =>
    t(`catalog.benefits.${benefit}`);

  // `onSaved` navigates, so it must run after the render that disables the guard.
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedPlaylist) {
      notifySaved(savedPlaylist);
    }
  }, [savedPlaylist]);

  const handleSave = handleSubmit(details => {
    setRequestError(undefined);
    return onSubmit(details).then(setSavedPlaylist, setRequestError);
  });

  return (
    <Page header={<TopBar title={title} />}>
      <FormField
        control={control}
        name="name"
        label={t('library.form.name')}
        placeholder={t('library.form.namePlaceholder')}
        invalidText={t('library.form.nameInvalid', {
          max: MAX_PLAYLIST_NAME_LENGTH,
        })}
        autoFocus={defaultValues.name === ''}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('theme')}
      />
      <View style={styles.group}>
        <FormField
          control={control}
          name="theme"
          label={t('library.form.theme')}
          placeholder={t('library.form.themePlaceholder')}
          invalidText={t('library.form.themeInvalid', {
            max: MAX_PLAYLIST_THEME_LENGTH,
          })}
          enterKeyHint="done"
        />
        <BenefitChips
          chosen={BENEFITS.find(benefit => getBenefitLabel(benefit) === theme)}
          onPress={benefit =>
            setValue('theme', getBenefitLabel(benefit), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </View>
      <View style={styles.group}>
        <AppText variant="label">{t('library.form.poses')}</AppText>
        <PosePicker
          value={poseTags.field.value}
          onChange={poseTags.field.onChange}
        />
        {poseTags.fieldState.invalid && (
          <Note
            danger
            text={t('library.form.posesInvalid', {
              max: MAX_PLAYLIST_POSE_TAGS,
            })}
          />
        )}
      </View>
      <View style={styles.footer}>
        {requestError !== undefined && (
          <Note danger text={explain(requestError)} />
        )}
        <Button
          label={submitLabel}
          busy={formState.isSubmitting}
          onPress={handleSave}
        />
      </View>
      <DiscardChangesGuard
        hasUnsavedChanges={formState.isDirty && !savedPlaylist}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  group: { gap: SPACE.chips },
  footer: { marginTop: 'auto', gap: SPACE.cards },
});
