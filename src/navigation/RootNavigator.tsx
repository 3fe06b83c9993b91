import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { FEATURES } from '../features';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { BackupScreen } from '../screens/settings/BackupScreen';
import { ClearDataScreen } from '../screens/settings/ClearDataScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { RouteName, Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

// FeatureDefinition has already matched each screen's props to its route name.
const FEATURE_SCREENS = FEATURES.flatMap(
  feature =>
    Object.entries(feature.screens) as [RouteName, () => ComponentType][],
);

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen
        name="Chat"
        getComponent={() =>
          require('../screens/chat/ChatWithToolsScreen').ChatWithToolsScreen
        }
      />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="ClearData" getComponent={() => ClearDataScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      {FEATURE_SCREENS.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
