// The whole app, given its device parts and its routes.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { StorageFailure } from './account/StorageFailure.jsx';
import { SessionProvider, useSession } from './auth.jsx';
import { DeviceContext } from './deviceParts.js';
import { useStoredLanguage } from './i18n/language.js';
import { loadAhead } from './loadAhead.js';
import { paperTheme } from './theme.js';
import { ToastProvider } from './ui/Toast.jsx';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font };

SplashScreen.preventAutoHideAsync();

export function Root({ device, routes }) {
  return (
    <DeviceContext value={device}>
      <SessionProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="light" />
          <ToastProvider>
            <Started routes={routes} />
          </ToastProvider>
        </PaperProvider>
      </SessionProvider>
    </DeviceContext>
  );
}

function Started({ routes }) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const languageSet = useStoredLanguage();
  const { status } = useSession();
  const ready = (fontsLoaded || fontError !== null) && languageSet && status !== 'starting';

  useEffect(() => {
    if (!ready) return undefined;
    SplashScreen.hide();
    return loadAhead(routes);
  }, [ready, routes]);

  if (!ready) return null;
  return status === 'broken' ? <StorageFailure /> : <ExpoRoot context={routes} />;
}
