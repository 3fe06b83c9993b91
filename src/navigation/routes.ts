import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AppBuilderRoutes } from '../features/appBuilder/routes';
import type { CbtRoutes } from '../features/cbt/routes';
import type { ChatRoutes } from '../features/chat/routes';
import type { ConnectRoutes } from '../features/connect/routes';
import type { CoursesRoutes } from '../features/courses/routes';
import type { FormsRoutes } from '../features/forms/routes';
import type { ForumRoutes } from '../features/forum/routes';
import type { InventoryRoutes } from '../features/inventory/routes';
import type { IpLookupRoutes } from '../features/ipLookup/routes';
import type { LibraryRoutes } from '../features/library/routes';
import type { MembersRoutes } from '../features/members/routes';
import type { SiteBuilderRoutes } from '../features/siteBuilder/routes';
import type { TodosRoutes } from '../features/todos/routes';
import type { TranslateRoutes } from '../features/translate/routes';
import type { UrlShortenerRoutes } from '../features/urlShortener/routes';
import type { WebToPdfRoutes } from '../features/webToPdf/routes';

type SharedRoutes = {
  Home: undefined;
  Search: undefined;
  Settings: undefined;
  About: undefined;
  Backup: undefined;
  ClearData: undefined;
  Licences: undefined;
};

/** The parameters of every route of the root stack. */
export type Routes = SharedRoutes &
  ChatRoutes &
  CoursesRoutes &
  LibraryRoutes &
  CbtRoutes &
  TranslateRoutes &
  TodosRoutes &
  InventoryRoutes &
  FormsRoutes &
  SiteBuilderRoutes &
  AppBuilderRoutes &
  WebToPdfRoutes &
  UrlShortenerRoutes &
  IpLookupRoutes &
  MembersRoutes &
  ForumRoutes &
  ConnectRoutes;

export type RouteName = keyof Routes;
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;
export type AppNavigation = NativeStackNavigationProp<Routes>;
