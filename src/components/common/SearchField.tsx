import type { FC, ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useWords } from '../../hooks/useWords';
import {
  FONTS,
  MAX_FONT_SCALES,
  RADII,
  SHADOWS,
  themedStyles,
  useColors,
} from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Actions, at the trailing edge. */
  children?: ReactNode;
}

export const SearchField: FC<Props> = ({ label, children, ...input }) => {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWords();
  return (
    <Row gap={0} style={styles.box}>
      <Icon name="magnify" size={22} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
      {children}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADII.button,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
