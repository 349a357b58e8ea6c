import { BENEFITS, type Benefit } from '@remanso/core/model/catalog';
import union from 'lodash/union';
import type { FC } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { BENEFIT_COLORS, DARK, useColors } from '../../theme';
import { Chip, Strip } from '../common';
import { BENEFIT_ICONS } from './icons';

interface Props {
  chosen?: Benefit;
  onPress: (benefit: Benefit) => void;
}

/** The member's own interests come first. */
export const BenefitChips: FC<Props> = ({ chosen, onPress }) => {
  const { t } = useWords();
  const { user } = useAccount();
  // The benefits' colours are too deep to read on a dark chip.
  const coloured = useColors() !== DARK;
  return (
    <Strip>
      {union(user.interests, BENEFITS).map(benefit => (
        <Chip
          key={benefit}
          icon={BENEFIT_ICONS[benefit]}
          iconColor={coloured ? BENEFIT_COLORS[benefit] : undefined}
          label={t(`catalog.benefits.${benefit}`)}
          selected={chosen && benefit === chosen}
          onPress={() => onPress(benefit)}
        />
      ))}
    </Strip>
  );
};
