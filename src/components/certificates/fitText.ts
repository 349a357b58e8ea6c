import clamp from 'lodash/clamp';

const MAX_TEXT_LENGTH_AT_FULL_SIZE = 18;
const MAX_WORD_LENGTH_AT_FULL_SIZE = 16;
const MIN_FONT_SCALE = 0.5;

interface FittedText {
  fontSize: number;
  condensed: boolean;
}

/**
 * Shrinks long `text` so that its rendered area stays roughly constant and,
 * down to `MIN_FONT_SCALE`, its longest word fits on one line.
 */
export const fitText = (text: string, maxFontSize: number): FittedText => {
  const wordLengths = text.split(/[\s-]/).map(word => word.length);
  const wordScale = MAX_WORD_LENGTH_AT_FULL_SIZE / Math.max(...wordLengths);
  const areaScale = Math.sqrt(MAX_TEXT_LENGTH_AT_FULL_SIZE / text.length);
  const scale = clamp(Math.min(wordScale, areaScale), MIN_FONT_SCALE, 1);
  return {
    fontSize: Math.round(maxFontSize * scale),
    condensed: wordScale < 1,
  };
};
