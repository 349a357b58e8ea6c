import type { FC } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectCaptions } from '../../store/player/captionsSlice';
import { SPACE, themedStyles } from '../../theme';
import { AppText } from '../common';

interface Props {
  text: string;
}

export const CaptionText: FC<Props> = ({ text }) => {
  const styles = useStyles();
  const { size } = useAppSelector(selectCaptions);
  return (
    <AppText
      variant="strong"
      tone="onArt"
      centered
      maxFontSizeMultiplier={1.3}
      style={[styles.text, styles[size]]}
    >
      {text}
    </AppText>
  );
};

const useStyles = themedStyles(colors => ({
  text: {
    alignSelf: 'center',
    margin: SPACE.chips,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  small: { fontSize: 14, lineHeight: 19 },
  medium: { fontSize: 18, lineHeight: 24 },
  large: { fontSize: 26, lineHeight: 32 },
}));
