import type { Benefit } from '@remanso/core/model/catalog';
import { wholeMinutes } from '@remanso/core/rules/duration';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE, useBenefitAccentColors } from '../../theme';
import { BENEFIT_ICONS } from '../catalog/icons';
import { AppText, Card, Fill, Icon, Row } from '../common';

interface Props {
  /** Most minutes first. */
  benefits: [Benefit, number][];
}

export const BenefitBars: FC<Props> = ({ benefits }) => {
  const { t } = useWords();
  const accentColors = useBenefitAccentColors();
  const maxMinutes = benefits[0]?.[1] || 1;
  return (
    <Card>
      <AppText variant="caption" tone="muted">
        {t(benefits.length > 0 ? 'practice.lastWeeks' : 'practice.noBenefits')}
      </AppText>
      {benefits.map(([benefit, minutes]) => {
        const fillStyle = { backgroundColor: accentColors[benefit] };
        return (
          <Row key={benefit} accessible gap={SPACE.cards}>
            <View style={[styles.disc, fillStyle]}>
              <Icon name={BENEFIT_ICONS[benefit]} size={20} tone="card" />
            </View>
            <Fill>
              <Row>
                <Fill>
                  <AppText variant="label">
                    {t(`catalog.benefits.${benefit}`)}
                  </AppText>
                </Fill>
                <AppText variant="caption" tone="muted">
                  {t('common.minutes', { count: wholeMinutes(minutes * 60) })}
                </AppText>
              </Row>
              <View
                style={[
                  styles.bar,
                  fillStyle,
                  { width: `${(100 * minutes) / maxMinutes}%` },
                ]}
              />
            </Fill>
          </Row>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  disc: { padding: SPACE.chips, borderRadius: 999 },
  bar: { height: 8, minWidth: 8, marginTop: 4, borderRadius: 4 },
});
