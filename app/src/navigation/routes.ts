import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Sessions: undefined;
  Videos: undefined;
  Goals: undefined;
  Coaching: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  PairSensor: { isFromProfile: boolean } | undefined;
  Calibration: { isAfterPairing: boolean } | undefined;
  NewSession: undefined;
  LiveSession: { sessionId: string };
  SessionSummary: { sessionId: string };
  ShotDetail: { sessionId: string; shotId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
