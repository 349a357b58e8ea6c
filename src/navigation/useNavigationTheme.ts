import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { DARK, FONTS, useColors } from '../theme';

export const useNavigationTheme = (): Theme => {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === DARK,
      colors: {
        primary: colors.brand,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.hairline,
        notification: colors.error,
      },
      fonts: {
        ...DefaultTheme.fonts,
        medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      },
    }),
    [colors],
  );
};
