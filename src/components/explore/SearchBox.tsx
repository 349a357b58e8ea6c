import { skipToken } from '@reduxjs/toolkit/query';
import type { Suggestion } from '@remanso/core/model/search';
import { useState, type FC } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { useSuggestionsQuery } from '../../services/catalog/CatalogService';
import { searchKept, textChanged } from '../../store/explore/exploreSlice';
import { SPACE } from '../../theme';
import {
  AppText,
  Icon,
  IconButton,
  SearchField,
  Strip,
  Touchable,
  type IconName,
} from '../common';

const ICONS: Record<Suggestion['kind'], IconName> = {
  term: 'magnify',
  teacher: 'account-outline',
  item: 'play-circle-outline',
};

interface Props {
  /** The text, once typing has paused. */
  settled: string | undefined;
  onFilters: () => void;
}

export const SearchBox: FC<Props> = ({ settled, onFilters }) => {
  const { t, pick, language } = useWords();
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.explore.text);
  const [typing, setTyping] = useState(false);
  const suggesting = typing && !!settled;
  const { data } = useSuggestionsQuery(
    suggesting ? { q: settled, language } : skipToken,
  );

  const handleChange = (next: string): void => {
    setTyping(true);
    dispatch(textChanged(next));
  };

  const handleSubmit = (next: string): void => {
    setTyping(false);
    dispatch(textChanged(next));
    dispatch(searchKept());
    Keyboard.dismiss();
  };

  return (
    <View style={styles.box}>
      <SearchField
        label={t('explore.search')}
        value={text}
        onChangeText={handleChange}
        onSubmitEditing={() => handleSubmit(text)}
      >
        <IconButton
          icon="tune-variant"
          tone="brand"
          size={22}
          label={t('explore.filters')}
          onPress={onFilters}
        />
      </SearchField>
      {suggesting && !!data?.items.length && (
        <View role="group" aria-label={t('explore.suggestions')}>
          <Strip gap={SPACE.padding}>
            {data.items.map(({ kind, id, label }) => (
              <Touchable
                key={`${kind}/${id}`}
                style={styles.suggestion}
                onPress={() => handleSubmit(pick(label))}
              >
                <Icon name={ICONS[kind]} size={18} tone="muted" />
                <AppText variant="label" tone="brand">
                  {pick(label)}
                </AppText>
              </Touchable>
            ))}
          </Strip>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACE.gutter, paddingBottom: 4 },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: 4,
    marginBottom: -SPACE.chips,
  },
});
