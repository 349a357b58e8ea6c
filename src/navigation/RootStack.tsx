import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { FC } from 'react';
import { ErrorNotice, Page } from '../components/common';
import { Launch } from '../components/common/Launch';
import { useAppSelector } from '../hooks/useStore';
import { AvoidedScreen } from '../screens/AvoidedScreen';
import { CertificateScreen } from '../screens/CertificateScreen';
import { CourseScreen } from '../screens/CourseScreen';
import { DetailScreen } from '../screens/DetailScreen';
import { EditPlaylistScreen } from '../screens/EditPlaylistScreen';
import { FitScreen } from '../screens/FitScreen';
import { NewPlaylistScreen } from '../screens/NewPlaylistScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { PlaylistScreen } from '../screens/PlaylistScreen';
import { PlaylistSearchScreen } from '../screens/PlaylistSearchScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TeacherHubScreen } from '../screens/TeacherHubScreen';
import { TeacherRequestScreen } from '../screens/TeacherRequestScreen';
import { TeacherScreen } from '../screens/TeacherScreen';
import { UpdatesScreen } from '../screens/UpdatesScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useAccountQuery } from '../services/account/AccountService';
import { selectAccount } from '../store/account/accountSlice';
import { LINKING } from './linking';
import { getPageOrientation } from './orientation';
import { SCREENS, type StackParams } from './screens';
import { TabBar } from './TabBar';
import { useNavigationTheme } from './useNavigationTheme';
import { usePaywallAfterOnboarding } from './usePaywallAfterOnboarding';

const Stack = createNativeStackNavigator<StackParams>();

interface Props {
  signedIn: boolean;
}

export const RootStack: FC<Props> = ({ signedIn }) => {
  const navigation = useNavigationContainerRef<StackParams>();
  const theme = useNavigationTheme();
  const onboarded = useAppSelector(
    state => selectAccount(state)?.user.onboarded,
  );
  const { error, refetch } = useAccountQuery(undefined, {
    skip: !signedIn,
    refetchOnMountOrArgChange: true,
  });
  usePaywallAfterOnboarding(navigation);

  if (signedIn && onboarded === undefined) {
    return error ? (
      <Page>
        <ErrorNotice error={error} onRetry={refetch} />
      </Page>
    ) : (
      <Launch />
    );
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          orientation: getPageOrientation(),
        }}
      >
        {!signedIn && (
          <>
            <Stack.Screen name={SCREENS.welcome} component={WelcomeScreen} />
            <Stack.Screen name={SCREENS.auth} component={SignInScreen} />
          </>
        )}
        {signedIn && !onboarded && (
          <Stack.Screen
            name={SCREENS.onboarding}
            component={OnboardingScreen}
          />
        )}
        {onboarded && (
          <>
            <Stack.Screen name={SCREENS.tabs} component={TabBar} />
            <Stack.Screen
              name={SCREENS.paywall}
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen
              name={SCREENS.player}
              component={PlayerScreen}
              options={{
                animation: 'fade',
                gestureEnabled: false,
                autoHideHomeIndicator: true,
                orientation: 'default',
              }}
            />
            <Stack.Screen name={SCREENS.detail} component={DetailScreen} />
            <Stack.Screen name={SCREENS.teacher} component={TeacherScreen} />
            <Stack.Screen name={SCREENS.reader} component={ReaderScreen} />
            <Stack.Screen name={SCREENS.course} component={CourseScreen} />
            <Stack.Screen
              name={SCREENS.certificate}
              component={CertificateScreen}
            />
            <Stack.Screen name={SCREENS.playlist} component={PlaylistScreen} />
            <Stack.Screen
              name={SCREENS.newPlaylist}
              component={NewPlaylistScreen}
            />
            <Stack.Screen
              name={SCREENS.editPlaylist}
              component={EditPlaylistScreen}
            />
            <Stack.Screen
              name={SCREENS.playlistSearch}
              component={PlaylistSearchScreen}
            />
            <Stack.Screen name={SCREENS.fit} component={FitScreen} />
            <Stack.Screen name={SCREENS.avoided} component={AvoidedScreen} />
            <Stack.Screen name={SCREENS.updates} component={UpdatesScreen} />
            <Stack.Screen name={SCREENS.settings} component={SettingsScreen} />
            <Stack.Screen
              name={SCREENS.teacherHub}
              component={TeacherHubScreen}
            />
            <Stack.Screen
              name={SCREENS.teacherRequest}
              component={TeacherRequestScreen}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
