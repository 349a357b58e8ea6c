import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  FONTS,
  MAX_FONT_SCALES,
  RADII,
  themedStyles,
  useColors,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while its value breaks the form's schema. */
  invalidText: string;
  icon?: IconName;
}

export const FormField = <Values extends FieldValues>({
  control,
  name,
  label,
  invalidText,
  icon,
  style,
  ...rest
}: Props<Values>): ReactElement => {
  const styles = useStyles();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const errorText = fieldState.invalid ? invalidText : undefined;
  useAnnouncement(errorText);

  const handleBlur = (): void => {
    setFocused(false);
    field.onBlur();
  };

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Row
        gap={10}
        style={[
          styles.box,
          focused && styles.focused,
          fieldState.invalid && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorText}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          value={String(field.value ?? '')}
          placeholderTextColor={colors.muted}
          style={[styles.input, style]}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          {...rest}
        />
      </Row>
      {fieldState.invalid && (
        <AppText role="alert" variant="caption" tone="error">
          {invalidText}
        </AppText>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  field: { gap: 6 },
  box: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
