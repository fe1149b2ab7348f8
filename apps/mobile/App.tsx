import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost, ToastHost } from './src/components';
import { StorageNotice } from './src/components/StorageNotice';
import { RootNavigator } from './src/navigation/RootNavigator';
import { launch } from './src/state';
import { FONT_FILES } from './src/theme';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [launched, setLaunched] = useState(false);
  useEffect(() => {
    void launch().then(() => setLaunched(true));
  }, []);

  // Without its fonts the app still works, in the system's.
  if (!launched || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <StorageNotice />
        <RootNavigator />
        <ToastHost />
        <ConfirmHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
