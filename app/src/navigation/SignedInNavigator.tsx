import type { ReactNode } from 'react';
import { CalibrationScreen } from '../features/calibration/CalibrationScreen';
import { InvitesScreen } from '../features/coaching/InvitesScreen';
import { OwnCoachScreen } from '../features/coaching/OwnCoachScreen';
import { PlayerScreen } from '../features/coaching/PlayerScreen';
import { GoalFormScreen } from '../features/goals/form/GoalFormScreen';
import { GoalScreen } from '../features/goals/GoalScreen';
import { PastGoalsScreen } from '../features/goals/PastGoalsScreen';
import { PlayerPlanScreen } from '../features/goals/PlayerPlanScreen';
import { SquadGoalScreen } from '../features/goals/squad/SquadGoalScreen';
import { LiveSessionScreen } from '../features/live/LiveSessionScreen';
import { WatchLiveScreen } from '../features/liveCoaching/coach/WatchLiveScreen';
import { NewSessionScreen } from '../features/newSession/NewSessionScreen';
import { PairSensorScreen } from '../features/pairing/PairSensorScreen';
import { EditNameScreen } from '../features/profile/EditNameScreen';
import { useRecorder } from '../features/recording/RecordingProvider';
import { ReportScreen } from '../features/reports/ReportScreen';
import { ScheduleFormScreen } from '../features/schedule/ScheduleFormScreen';
import { SessionSummaryScreen } from '../features/sessions/SessionSummaryScreen';
import { SharedVideosScreen } from '../features/sharing/viewing/SharedVideosScreen';
import { ShotDetailScreen } from '../features/shotDetail/ShotDetailScreen';
import { SquadScreen } from '../features/squad/SquadScreen';
import { CompareClipsScreen } from '../features/videos/compare/CompareClipsScreen';
import { VideoPlayerScreen } from '../features/videos/player/VideoPlayerScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, StackNavigator } from './StackNavigator';

export function SignedInNavigator(): ReactNode {
  // Read once: a session that was live when the app was killed opens again at launch.
  const { liveSessionId } = useRecorder().store.getState();
  const resumedRoutes = liveSessionId
    ? [{ name: 'LiveSession', params: { sessionId: liveSessionId } }]
    : [];
  return (
    <StackNavigator initialState={{ routes: [{ name: 'Home' }, ...resumedRoutes] }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="PairSensor" component={PairSensorScreen} />
      <Stack.Screen name="Calibration" component={CalibrationScreen} />
      <Stack.Screen
        name="LiveSession"
        component={LiveSessionScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
      <Stack.Screen name="ShotDetail" component={ShotDetailScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} />
      <Stack.Screen name="WatchLive" component={WatchLiveScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Squad" component={SquadScreen} />
      <Stack.Screen name="PlayerPlan" component={PlayerPlanScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="SquadGoal" component={SquadGoalScreen} />
      <Stack.Screen name="PastGoals" component={PastGoalsScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="NewSession" component={NewSessionScreen} />
        <Stack.Screen name="EditName" component={EditNameScreen} />
        <Stack.Screen name="GoalForm" component={GoalFormScreen} />
        <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
      </Stack.Group>
      <Stack.Screen name="Invites" component={InvitesScreen} />
      <Stack.Screen name="OwnCoach" component={OwnCoachScreen} />
      <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
      <Stack.Screen name="CompareClips" component={CompareClipsScreen} />
      <Stack.Screen name="SharedVideos" component={SharedVideosScreen} />
    </StackNavigator>
  );
}
