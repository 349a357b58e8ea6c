import deburr from 'lodash/deburr';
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

const MAX_FOUND = 5;

const plain = (text: string): string =>
  deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/[^a-z\d|]/g, '');

interface Props {
  value: string[];
  onChange: (poses: string[]) => void;
}

/** Finds poses by any of their names, with no network. */
export const PosePicker: FC<Props> = ({ value, onChange }) => {
  const { t } = useWords();
  const { terms, nameOf } = useVocabulary();
  const [text, setText] = useState('');
  const wanted = plain(text);
  const found = Object.values(terms)
    .filter(
      ({ id, kind }) => wanted !== '' && kind === 'pose' && !value.includes(id),
    )
    .filter(({ id, name, sanskrit, aliases }) =>
      plain([id, name.en, name.es, sanskrit, ...aliases].join('|')).includes(
        wanted,
      ),
    )
    .slice(0, MAX_FOUND);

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
      {wanted !== '' && found.length === 0 && (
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
