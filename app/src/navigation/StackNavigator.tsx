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
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
