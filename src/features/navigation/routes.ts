import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { CoachingRoutes } from '../coaching/routes';
import type { PickerRoutes } from '../exercise-picker/routes';
import type { ExerciseRoutes } from '../exercises/routes';
import type { HistoryRoutes } from '../history/routes';
import type { PastSessionRoutes } from '../past-session/routes';
import type { RoutineRoutes } from '../routines/routes';
import type { SessionRoutes } from '../session/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { SkillRoutes } from '../skills/routes';
import type { StatsRoutes } from '../stats/routes';
import type { TransferRoutes } from '../transfer/routes';

export type Routes = { Home: undefined } & CoachingRoutes &
  ExerciseRoutes &
  HistoryRoutes &
  PastSessionRoutes &
  PickerRoutes &
  RoutineRoutes &
  SessionRoutes &
  SettingsRoutes &
  SkillRoutes &
  StatsRoutes &
  TransferRoutes;

export type Navigation = NativeStackNavigationProp<Routes>;

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}
