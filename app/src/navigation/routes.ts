import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReportRoutes } from '../features/reports/reportRoutes';
import type { VideoRoutes } from '../features/videos/videoRoutes';

export type TabRoutes = {
  Sessions: undefined;
  Videos: undefined;
  Goals: undefined;
  Coaching: undefined;
  Profile: undefined;
};

export type StackRoutes = ReportRoutes &
  VideoRoutes & {
    SignIn: undefined;
    SignUp: undefined;
    ResetPassword: { email: string };
    Home: NavigatorScreenParams<TabRoutes> | undefined;
    PairSensor: { isFromProfile: boolean } | undefined;
    Calibration: { isAfterPairing: boolean } | undefined;
    NewSession: undefined;
    LiveSession: { sessionId: string };
    /** With `playerId`, a coach views that player's data read-only. */
    SessionSummary: { sessionId: string; playerId?: string };
    ShotDetail: { sessionId: string; shotId: string; playerId?: string };
    Player: { playerId: string };
    WatchLive: { playerId: string; sessionId: string };
    Invites: undefined;
    OwnCoach: undefined;
  };

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
