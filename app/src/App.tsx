import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AccountProvider } from './lifecycle/AccountProvider';
import { DeviceContext, openDevice, type Device } from './lifecycle/Device';
import { StopLiveSessionButton } from './lifecycle/StopLiveSessionButton';
import { useOwnQueryClient } from './lifecycle/useOwnQueryClient';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { ServicesContext, useServices, type Services } from './services/Services';
import { QueryFallback } from './ui/QueryView';
import { RecoveryBoundary } from './ui/RecoveryBoundary';
import { Screen } from './ui/Screen';
import { ThemeContext, THEMES } from './ui/theme';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={useOwnQueryClient()}>
            <ServicesContext value={services}>
              <RecoveryBoundary>
                <Launcher />
              </RecoveryBoundary>
            </ServicesContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Launcher(): ReactNode {
  const services = useServices();
  const deviceQuery = useQuery({
    queryKey: ['device'],
    queryFn: () => openDevice(services),
    staleTime: 'static',
    gcTime: Infinity,
  });
  if (!deviceQuery.data)
    return (
      <Screen>
        <QueryFallback query={deviceQuery} />
      </Screen>
    );
  return <LaunchedApp device={deviceQuery.data} />;
}

function LaunchedApp({ device }: { device: Device }): ReactNode {
  const user = useStore(device.auth.store, ({ credentials }) => credentials?.user);
  const themePreference = useStore(device.themeSetting.store);
  const systemScheme = useColorScheme();
  const isLight = (themePreference === 'system' ? systemScheme : themePreference) === 'light';
  const { setColorScheme } = useServices();

  useEffect(() => {
    setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [setColorScheme, themePreference]);

  return (
    <DeviceContext value={device}>
      <ThemeContext value={isLight ? THEMES.light : THEMES.dark}>
        <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
        {user ? (
          <AccountProvider key={user.id} signedInUser={user}>
            {/* Inside the account, so that recording and sync outlive an error in a screen. */}
            <RecoveryBoundary extraAction={<StopLiveSessionButton />}>
              <SignedInNavigator />
            </RecoveryBoundary>
          </AccountProvider>
        ) : (
          <SignedOutNavigator />
        )}
      </ThemeContext>
    </DeviceContext>
  );
}
