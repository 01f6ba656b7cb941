import type { ScheduleItem } from '@cricket/core/contracts/schedule';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PlanRoutes } from '../features/goals/planRoutes';
import type { ReportRoutes } from '../features/reports/reportRoutes';
import type { VideoRoutes } from '../features/videos/videoRoutes';

export type TabRoutes = {
  Sessions: undefined;
  Videos: undefined;
  Goals: undefined;
  Coaching: undefined;
  Profile: undefined;
};

/** `scheduleItem` travels through pairing and calibration to the session that is started from it. */
type DrillParams = { scheduleItem?: ScheduleItem };

export type StackRoutes = PlanRoutes &
  ReportRoutes &
  VideoRoutes & {
    SignIn: undefined;
    SignUp: undefined;
    ResetPassword: { email: string };
    Home: NavigatorScreenParams<TabRoutes> | undefined;
    PairSensor: (DrillParams & { isFromProfile: boolean }) | undefined;
    Calibration: (DrillParams & { isAfterPairing: boolean }) | undefined;
    NewSession: DrillParams | undefined;
    LiveSession: { sessionId: string };
    /** With `playerId`, a coach views that player's data read-only. */
    SessionSummary: { sessionId: string; playerId?: string };
    ShotDetail: { sessionId: string; shotId: string; playerId?: string };
    Player: { playerId: string };
    WatchLive: { playerId: string; sessionId: string };
    Invites: undefined;
    OwnCoach: undefined;
    EditName: undefined;
  };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
