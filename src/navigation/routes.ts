import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ChatRoutes } from '../features/chat/routes';

type SharedRoutes = {
  Home: undefined;
  Settings: undefined;
};

/** The parameters of every route of the root stack. */
export type Routes = SharedRoutes & ChatRoutes;

export type RouteName = keyof Routes;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<Routes>;
