import type { FC } from 'react';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { FONTS, useColors } from '../../theme';

const CHART_HEIGHT = 148;
const LABEL_HEIGHT = 20;
const LABEL_GAP = 6;
const MAX_BAR_HEIGHT = CHART_HEIGHT - LABEL_HEIGHT;
const MIN_BAR_HEIGHT = 4;
const MAX_CORNER_RADIUS = 7;

interface Props {
  value: number;
  /** 0 draws no target line. */
  target: number;
  /** The value at the top of the chart. */
  maxValue: number;
  isGoalMet: boolean;
}

export const WeekBar: FC<Props> = ({ value, target, maxValue, isGoalMet }) => {
  const colors = useColors();
  const scale = MAX_BAR_HEIGHT / maxValue;
  const barHeight = Math.max(MIN_BAR_HEIGHT, value * scale);
  const barY = CHART_HEIGHT - barHeight;
  const targetY = CHART_HEIGHT - target * scale;
  const targetOverlapsLabel = targetY < barY && targetY > barY - LABEL_HEIGHT;

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {target > 0 && (
        <Line
          x2="100%"
          y1={targetY}
          y2={targetY}
          stroke={colors.outline}
          strokeDasharray={3}
        />
      )}
      <Rect
        x="14%"
        y={barY}
        width="72%"
        height={barHeight}
        rx={Math.min(MAX_CORNER_RADIUS, barHeight / 2)}
        fill={colors.brand}
        fillOpacity={isGoalMet ? 1 : 0.35}
      />
      <Text
        x="50%"
        y={(targetOverlapsLabel ? targetY : barY) - LABEL_GAP}
        textAnchor="middle"
        fontFamily={FONTS.semiBold}
        fontSize={12}
        fill={isGoalMet ? colors.brand : colors.muted}
      >
        {String(value)}
      </Text>
    </Svg>
  );
};
