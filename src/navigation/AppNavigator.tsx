import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from 'styled-components/native';

import {BackupsScreen} from '@/screens/BackupsScreen';
import {GalleryScreen} from '@/screens/GalleryScreen';
import {ImportScreen} from '@/screens/ImportScreen';
import {LocationDetailScreen} from '@/screens/LocationDetailScreen';
import {LocationFormScreen} from '@/screens/LocationFormScreen';
import {LocationsScreen} from '@/screens/LocationsScreen';
import {MapScreen} from '@/screens/MapScreen';
import {NavigateScreen} from '@/screens/NavigateScreen';
import {ScanScreen} from '@/screens/ScanScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {WorldFormScreen} from '@/screens/WorldFormScreen';
import {WorldsScreen} from '@/screens/WorldsScreen';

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
          // From iOS 26 the default makes any rightward drag go back, even on the map.
          fullScreenGestureEnabled: false,
          contentStyle: {backgroundColor: colors.background},
        }}>
        <Stack.Screen name="Worlds" component={WorldsScreen} />
        <Stack.Screen name="WorldForm" component={WorldFormScreen} />
        <Stack.Screen name="Locations" component={LocationsScreen} />
        <Stack.Screen name="LocationForm" component={LocationFormScreen} />
        <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
        <Stack.Screen name="Navigate" component={NavigateScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Backups" component={BackupsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
