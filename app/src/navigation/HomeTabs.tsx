import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { CoachingScreen } from '../features/coaching/CoachingScreen';
import { GoalsScreen } from '../features/goals/GoalsScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { useRecorder } from '../features/recording/RecordingProvider';
import { SessionsScreen } from '../features/sessions/SessionsScreen';
import { VideosScreen } from '../features/videos/VideosScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Sessions" component={SessionsScreen} />
      <Tabs.Screen name="Videos" component={VideosScreen} />
      <Tabs.Screen name="Goals" component={GoalsScreen} />
      <Tabs.Screen name="Coaching" component={CoachingScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

/** Unmounts a tab that a live session covers. It would otherwise query and render on every shot. */
function TabContent({ children }: PropsWithChildren): ReactNode {
  const isRecording = useStore(useRecorder().store, ({ liveSessionId }) => liveSessionId !== null);
  const isFocused = useIsFocused();
  return isRecording && !isFocused ? null : children;
}
