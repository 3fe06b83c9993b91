import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { FEATURES } from '../features';
import { HomeScreen } from '../screens/home/HomeScreen';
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
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      {FEATURE_SCREENS.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
