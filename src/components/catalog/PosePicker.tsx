import type { Term } from '@remanso/core/model/vocabulary';
import compact from 'lodash/compact';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { useState, type FC } from 'react';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { useWords } from '../../hooks/useWords';
import {
  AppText,
  Card,
  Chip,
  Icon,
  ListRow,
  Row,
  SearchField,
} from '../common';

const MAX_RESULTS = 5;

const normalizeName = (text: string): string =>
  deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

/** Prefix matches rank first, and shorter names before longer ones. */
const searchPoses = (poses: Term[], query: string): Term[] => {
  const matches = poses.flatMap(pose =>
    compact([
      pose.id,
      pose.name.en,
      pose.name.es,
      pose.sanskrit,
      ...pose.aliases,
    ])
      .map(normalizeName)
      .filter(name => name.includes(query))
      .map(name => ({ pose, name })),
  );
  const ranked = sortBy(
    matches,
    ({ name }) => !name.startsWith(query),
    ({ name }) => name.length,
  );
  return uniq(ranked.map(({ pose }) => pose)).slice(0, MAX_RESULTS);
};

interface Props {
  value: string[];
  onChange: (poses: string[]) => void;
}

/** Finds poses by any of their names, with no network. */
export const PosePicker: FC<Props> = ({ value, onChange }) => {
  const { t } = useWords();
  const { terms, nameOf } = useVocabulary();
  const [text, setText] = useState('');
  const query = normalizeName(text);
  const unselectedPoses = Object.values(terms).filter(
    ({ id, kind }) => kind === 'pose' && !value.includes(id),
  );
  const found = query === '' ? [] : searchPoses(unselectedPoses, query);

  const handleToggle = (id: string): void => {
    setText('');
    onChange(xor(value, [id]));
  };

  return (
    <>
      <SearchField
        label={t('explore.avoided.search')}
        value={text}
        onChangeText={setText}
      />
      {query !== '' && found.length === 0 && (
        <AppText tone="muted">{t('explore.noMatches')}</AppText>
      )}
      {found.length > 0 && (
        <Card rows>
          {found.map(({ id, sanskrit }) => (
            <ListRow
              key={id}
              title={nameOf(id)}
              line={sanskrit ?? undefined}
              trailing={<Icon name="plus" tone="brand" />}
              onPress={() => handleToggle(id)}
            />
          ))}
        </Card>
      )}
      {value.length > 0 && (
        <Row wrap>
          {value.map(id => (
            <Chip
              key={id}
              removable
              label={nameOf(id)}
              aria-label={`${t('common.remove')}: ${nameOf(id)}`}
              onPress={() => handleToggle(id)}
            />
          ))}
        </Row>
      )}
    </>
  );
};
