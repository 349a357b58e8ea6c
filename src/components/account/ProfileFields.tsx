import { LEVELS } from '@remanso/core/model/catalog';
import { LANGUAGES } from '@remanso/core/model/language';
import type { Profile } from '@remanso/core/validation/profile';
import xor from 'lodash/xor';
import type { FC } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { SPACE } from '../../theme';
import { BenefitTiles } from '../catalog/BenefitTiles';
import { LEVEL_ICONS } from '../catalog/icons';
import { AppText, ChoiceCard, FormField } from '../common';

interface Props {
  control: Control<Profile>;
}

export const NameField: FC<Props> = ({ control }) => {
  const { t } = useWords();
  return (
    <View style={styles.name}>
      <FormField
        control={control}
        name="displayName"
        icon="account-outline"
        label={t('account.profile.nameLabel')}
        invalidText={t('account.profile.nameInvalid')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <AppText variant="caption" tone="muted">
        {t('account.profile.nameHint')}
      </AppText>
    </View>
  );
};

export const LanguageField: FC<Props> = ({ control }) => {
  const { t } = useWords();
  const { field } = useController({ control, name: 'language' });
  return (
    <View
      role="radiogroup"
      aria-label={t('account.profile.language')}
      style={styles.choices}
    >
      {LANGUAGES.map(language => (
        <ChoiceCard
          key={language}
          icon="translate"
          title={LANGUAGE_NAMES[language]}
          chosen={field.value === language}
          onPress={() => field.onChange(language)}
        />
      ))}
    </View>
  );
};

export const InterestsField: FC<Props> = ({ control }) => {
  const { field } = useController({ control, name: 'interests' });
  return (
    <BenefitTiles
      chosen={field.value}
      onPress={benefit => field.onChange(xor(field.value, [benefit]))}
    />
  );
};

export const LevelField: FC<Props> = ({ control }) => {
  const { t } = useWords();
  const { field } = useController({ control, name: 'level' });
  return (
    <View
      role="radiogroup"
      aria-label={t('account.profile.level')}
      style={styles.choices}
    >
      {LEVELS.map(level => (
        <ChoiceCard
          key={level}
          icon={LEVEL_ICONS[level]}
          title={t(`catalog.levels.${level}`)}
          line={t(`account.profile.levels.${level}`)}
          chosen={field.value === level}
          onPress={() => field.onChange(level)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  name: { gap: 6 },
  choices: { gap: SPACE.cards },
});
