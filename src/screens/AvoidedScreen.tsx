import partition from 'lodash/partition';
import xor from 'lodash/xor';
import type { FC } from 'react';
import { PosePicker } from '../components/catalog/PosePicker';
import {
  AppText,
  Card,
  Chip,
  Page,
  Row,
  Section,
  SwitchRow,
  TopBar,
  Waiting,
} from '../components/common';
import { useVocabulary } from '../hooks/catalog/useVocabulary';
import { useAvoidance } from '../hooks/explore/useAvoidance';
import { useWords } from '../hooks/useWords';
import { CatalogService } from '../services/catalog/CatalogService';

export const AvoidedScreen: FC = () => {
  const { t } = useWords();
  const { terms, nameOf } = useVocabulary();
  const [{ avoided, hideAvoided }, change] = useAvoidance();
  const isFamily = (id: string): boolean => terms[id]?.kind === 'family';
  const [families, poses] = partition(avoided, isFamily);
  const { data, error, refetch } = CatalogService.useVocabularyQuery();
  const header = <TopBar title={t('explore.avoided.title')} />;

  if (!data) {
    return (
      <Page header={header}>
        <Waiting error={error} onRetry={refetch} />
      </Page>
    );
  }

  return (
    <Page header={header}>
      <AppText tone="muted">{t('explore.avoided.intro')}</AppText>
      <Card rows>
        <SwitchRow
          icon="eye-off-outline"
          title={t('explore.avoided.hide')}
          value={hideAvoided}
          onChange={value => change({ hideAvoided: value })}
        />
      </Card>
      <Section title={t('explore.avoided.poses')}>
        <PosePicker
          value={poses}
          onChange={next => change({ avoided: [...families, ...next] })}
        />
      </Section>
      <Section title={t('explore.avoided.families')}>
        <Row wrap>
          {Object.keys(terms)
            .filter(isFamily)
            .map(id => (
              <Chip
                key={id}
                label={nameOf(id)}
                selected={avoided.includes(id)}
                onPress={() => change({ avoided: xor(avoided, [id]) })}
              />
            ))}
        </Row>
      </Section>
    </Page>
  );
};
