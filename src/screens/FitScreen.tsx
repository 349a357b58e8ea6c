import type { Benefit } from '@remanso/core/model/catalog';
import { FIT_MINUTES } from '@remanso/core/model/discovery';
import { useState, type FC } from 'react';
import { BenefitChips } from '../components/catalog/BenefitChips';
import {
  AppText,
  Card,
  Fill,
  IconButton,
  Page,
  Row,
  Section,
  TopBar,
} from '../components/common';
import { FitResult } from '../components/fit/FitResult';
import { useAccount } from '../hooks/useAccount';
import { useDebounced } from '../hooks/useDebounced';
import { useWords } from '../hooks/useWords';

const STEP = 5;

export const FitScreen: FC = () => {
  const { t } = useWords();
  const { user } = useAccount();
  const [minutes, setMinutes] = useState(30);
  const [benefit, setBenefit] = useState<Benefit>(user.interests[0] ?? 'calm');
  const settled = useDebounced(minutes);

  return (
    <Page header={<TopBar title={t('home.fit.title')} />}>
      <Section title={t('home.fit.time')}>
        <Card>
          <Row>
            <IconButton
              icon="minus-circle-outline"
              size={36}
              tone="brand"
              label={t('home.fit.less')}
              disabled={minutes - STEP < FIT_MINUTES.min}
              onPress={() => setMinutes(minutes - STEP)}
            />
            <Fill>
              <AppText aria-live="polite" variant="brand" centered>
                {t('common.minutes', { count: minutes })}
              </AppText>
            </Fill>
            <IconButton
              icon="plus-circle-outline"
              size={36}
              tone="brand"
              label={t('home.fit.more')}
              disabled={minutes + STEP > FIT_MINUTES.max}
              onPress={() => setMinutes(minutes + STEP)}
            />
          </Row>
        </Card>
      </Section>
      <Section title={t('home.fit.benefit')}>
        <BenefitChips chosen={benefit} onPress={setBenefit} />
      </Section>
      <FitResult
        key={`${settled}/${benefit}`}
        minutes={settled}
        benefit={benefit}
      />
    </Page>
  );
};
