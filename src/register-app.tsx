import '../global.css';

import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { AppProvider } from '@/components/common/app-provider';
import type { ProtocolFiles } from '@/lib/protocols/load-content';
import { preloadLibraries } from '@/preload-libraries';
import type { Services } from '@/services/types';
import { createApp } from '@/stores/create-app';

const FONTS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };
const routes = require.context('./app');

export function registerApp(services: Services, protocolFiles?: ProtocolFiles): void {
  void SplashScreen.preventAutoHideAsync();
  const app = createApp(services, protocolFiles);
  let hasMounted = false;

  function handleMount(): void {
    // A reload would discard the changes that storage does not hold yet.
    const isStorageFailing = app.storageStore.getState().isFailing;
    if (hasMounted && !isStorageFailing) services.appLifecycle.recoverFromRemount();
    hasMounted = true;
  }

  function Root(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const isReady = areFontsLoaded || fontError !== null;
    useEffect(() => handleMount(), []);
    useEffect(() => {
      if (!isReady) return;
      SplashScreen.hide();
      preloadLibraries();
    }, [isReady]);
    return <AppProvider app={app}>{isReady && <ExpoRoot context={routes} />}</AppProvider>;
  }

  registerRootComponent(Root);
}
