import type { FC } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CertificateList } from '../components/certificates/CertificateList';
import { Page, PillTabs, TabTitle } from '../components/common';
import { PlaylistList } from '../components/library/PlaylistList';
import { HistoryList } from '../components/practice/HistoryList';
import { SavedList } from '../components/practice/SavedList';
import { useWords } from '../hooks/useWords';
import type { TabProps } from '../navigation/screens';
import { PlaylistService } from '../services/library/PlaylistService';
import { SPACE } from '../theme';

const TABS = ['saved', 'playlists', 'history', 'certificates'] as const;

/** Below this window width, the four pills fit on one line only with a narrower gutter. */
const NARROW_WIDTH = 350;

const LIST_BY_TAB = {
  saved: SavedList,
  playlists: PlaylistList,
  history: HistoryList,
  certificates: CertificateList,
};

export const LibraryScreen: FC<TabProps<'Library'>> = ({
  navigation,
  route,
}) => {
  const { t } = useWords();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  // A deep link can carry any string as `tab`.
  const activeTab = TABS.find(tab => tab === route.params?.tab) ?? 'saved';
  const ActiveList = LIST_BY_TAB[activeTab];
  // Caches the playlists before their tab is opened.
  PlaylistService.endpoints.playlists.useQuerySubscription();

  return (
    <Page fixed header={<TabTitle title={t('common.tabs.library')} />}>
      <View style={[styles.tabs, isNarrow && styles.narrowTabs]}>
        <PillTabs
          options={TABS}
          value={activeTab}
          labelOf={tab => t(`library.tabs.${tab}`)}
          onChange={tab => navigation.setParams({ tab })}
        />
      </View>
      <ActiveList />
    </Page>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.chips },
  narrowTabs: { paddingHorizontal: SPACE.chips },
});
