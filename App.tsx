import { useState, useSyncExternalStore, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashBoundary } from './src/components/common/CrashBoundary';
import { LanguageProvider } from './src/components/common/LanguageProvider';
import { Launch } from './src/components/common/Launch';
import { Toasts } from './src/components/common/Toasts';
import { DeviceContext } from './src/hooks/useDevice';
import { RootStack } from './src/navigation/RootStack';
import { createStoreHost } from './src/store/storeHost';
import { ColorsContext, useSystemColors } from './src/theme';
import type { Device } from './src/types/device';

interface Props {
  device: Device;
}

export const App: FC<Props> = ({ device }) => {
  const colors = useSystemColors();
  const [host] = useState(() => createStoreHost(device));
  const opened = useSyncExternalStore(host.subscribe, host.current);

  return (
    <DeviceContext value={device}>
      <ColorsContext value={colors}>
        <GestureHandlerRootView
          // Opaque, because the native launch screen stays behind the root view.
          style={[styles.root, { backgroundColor: colors.page }]}
        >
          <SafeAreaProvider>
            <KeyboardProvider>
              {opened ? (
                <Provider key={opened.userId} store={opened.store}>
                  <LanguageProvider>
                    <CrashBoundary>
                      <RootStack signedIn={opened.userId !== null} />
                    </CrashBoundary>
                  </LanguageProvider>
                </Provider>
              ) : (
                <Launch />
              )}
              <Toasts />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorsContext>
    </DeviceContext>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
