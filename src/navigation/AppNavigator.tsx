import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from 'styled-components/native';

import type {ScreenParams} from './ScreenParams';

const Stack = createNativeStackNavigator<ScreenParams>();

export function AppNavigator() {
  const {isDark, colors} = useTheme();
  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          contentStyle: {backgroundColor: colors.background},
        }}>
        <Stack.Screen
          name="Worlds"
          getComponent={() => require('@/screens/WorldsScreen').WorldsScreen}
        />
        <Stack.Screen
          name="WorldForm"
          getComponent={() =>
            require('@/screens/WorldFormScreen').WorldFormScreen
          }
        />
        <Stack.Screen
          name="Locations"
          getComponent={() =>
            require('@/screens/LocationsScreen').LocationsScreen
          }
        />
        <Stack.Screen
          name="LocationForm"
          getComponent={() =>
            require('@/screens/LocationFormScreen').LocationFormScreen
          }
        />
        <Stack.Screen
          name="LocationDetail"
          getComponent={() =>
            require('@/screens/LocationDetailScreen').LocationDetailScreen
          }
        />
        <Stack.Screen
          name="Navigate"
          getComponent={() =>
            require('@/screens/NavigateScreen').NavigateScreen
          }
        />
        <Stack.Screen
          name="Scan"
          getComponent={() => require('@/screens/ScanScreen').ScanScreen}
        />
        <Stack.Screen
          name="Gallery"
          getComponent={() => require('@/screens/GalleryScreen').GalleryScreen}
        />
        <Stack.Screen
          name="Map"
          getComponent={() => require('@/screens/MapScreen').MapScreen}
        />
        <Stack.Screen
          name="Import"
          getComponent={() => require('@/screens/ImportScreen').ImportScreen}
        />
        <Stack.Screen
          name="Backups"
          getComponent={() => require('@/screens/BackupsScreen').BackupsScreen}
        />
        <Stack.Screen
          name="Settings"
          getComponent={() =>
            require('@/screens/SettingsScreen').SettingsScreen
          }
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
