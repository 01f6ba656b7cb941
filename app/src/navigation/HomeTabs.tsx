import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CoachingScreen } from '../features/coaching/CoachingScreen';
import { GoalsScreen } from '../features/goals/GoalsScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { SessionsScreen } from '../features/sessions/SessionsScreen';
import { VideosScreen } from '../features/videos/VideosScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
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
