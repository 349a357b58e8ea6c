import type { FC } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALES,
  TYPE,
  useColors,
  type TextVariant,
  type Tone,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export const AppText: FC<Props> = ({
  variant = 'body',
  tone = 'ink',
  centered,
  style,
  ...rest
}) => {
  const color = useColors()[tone];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPE,
  centered: { textAlign: 'center' },
});
