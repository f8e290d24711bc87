import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useColorScheme } from 'react-native';

import { TabNavigator } from './TabNavigator';
import { SheetHost } from '../components/sheet/SheetHost';
import { MarketDetailScreen } from '../screens/MarketDetail';
import { WheelEditorScreen } from '../screens/WheelEditor';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const isDark = useColorScheme() === 'dark';
  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme} onReady={SplashScreen.hide}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="WheelEditor"
            component={WheelEditorScreen}
            // From iOS 26 a swipe anywhere goes back, which conflicts with closing a swiped row.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="MarketDetail" component={MarketDetailScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
