import { CONTENT_TYPES } from '@remanso/core/model/catalog';
import { memo, type FC } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFilterOptions } from '../../hooks/explore/useFilterOptions';
import { useStartSearch } from '../../hooks/explore/useStartSearch';
import { useColumnMargin } from '../../hooks/useLayout';
import { useWords } from '../../hooks/useWords';
import { useFirstPageQuery } from '../../services/catalog/CatalogService';
import { SPACE } from '../../theme';
import { BenefitTiles } from '../catalog/BenefitTiles';
import { TYPE_ICONS } from '../catalog/icons';
import { Chip, Row, Section } from '../common';
import { FitInvite } from '../fit/FitInvite';
import { FilterGroup } from './FilterGroup';
import { RecentSearches } from './RecentSearches';
import { TeacherStrip } from './TeacherStrip';

const StyleSection: FC = () => {
  const { t } = useWords();
  const counts = useFirstPageQuery({ facets: true }).data?.facets?.style;
  if (!Object.values(counts ?? {}).some(Boolean)) {
    return null;
  }
  return (
    <Section title={t('explore.byStyle')}>
      <FilterGroup name="style" counts={counts} />
    </Section>
  );
};

/** What Explore offers before anything is typed or chosen. */
export const WaysIn: FC = memo(() => {
  const { t } = useWords();
  const margin = useColumnMargin();
  const startSearch = useStartSearch();
  const exclusives = useFilterOptions().style.filter(style => style.exclusive);

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -margin }}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: margin + SPACE.gutter },
      ]}
    >
      <RecentSearches />
      <Section title={t('explore.need')}>
        <BenefitTiles
          onPress={benefit => startSearch({ benefit: [benefit] })}
        />
      </Section>
      <FitInvite />
      <Section title={t('explore.byType')}>
        <Row wrap>
          {CONTENT_TYPES.map(type => (
            <Chip
              key={type}
              icon={TYPE_ICONS[type]}
              label={t(`catalog.types.${type}`)}
              onPress={() => startSearch({ type: [type] })}
            />
          ))}
        </Row>
      </Section>
      {exclusives.length > 0 && (
        <Section title={t('catalog.exclusive')}>
          <Row wrap>
            {exclusives.map(({ value, label }) => (
              <Chip
                key={value}
                icon="star-four-points"
                label={label}
                onPress={() => startSearch({ style: [value] })}
              />
            ))}
          </Row>
        </Section>
      )}
      <StyleSection />
      <TeacherStrip />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { gap: SPACE.sections, paddingVertical: SPACE.gutter },
});
