import { BENEFITS, type Benefit } from '@remanso/core/model/catalog';
import union from 'lodash/union';
import type { FC } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { useBenefitAccentColors } from '../../theme';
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
  const accentColors = useBenefitAccentColors();
  return (
    <Strip>
      {union(user.interests, BENEFITS).map(benefit => (
        <Chip
          key={benefit}
          icon={BENEFIT_ICONS[benefit]}
          iconColor={accentColors[benefit]}
          label={t(`catalog.benefits.${benefit}`)}
          selected={chosen && benefit === chosen}
          onPress={() => onPress(benefit)}
        />
      ))}
    </Strip>
  );
};
