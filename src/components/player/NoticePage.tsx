import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

interface Props {
  topBar: ReactNode;
  children: ReactNode;
}

/** Replaces the media and the controls in the loading and error states. */
export const NoticePage: FC<Props> = ({ topBar, children }) => (
  <SafeAreaView style={styles.page}>
    {topBar}
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
