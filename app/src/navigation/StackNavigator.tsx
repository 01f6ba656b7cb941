import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from '../ui/theme';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** The back swipe starts only at the edge, so it never competes with a scene, scrubber or chart. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

interface StackNavigatorProps {
  initialState?: InitialState;
  /** `Stack.Screen` elements. */
  children: ReactNode;
}

export function StackNavigator({ initialState, children }: StackNavigatorProps): ReactNode {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
