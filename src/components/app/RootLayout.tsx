import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';

import { useTheme } from '@/src/theme/useTheme';
import { FONT_ASSETS } from '@/src/theme/typography';
import { useTransitionMs } from '@/src/theme/useTransitionMs';

import { Dialog } from '../controls/Dialog';
import { AppFrame } from './AppFrame';
import { useRuntime } from './RuntimeContext';
import { TransportWakeLock } from './TransportWakeLock';

/** Renders nothing until the open session is restored, so that no default value flashes. */
export function RootLayout(): ReactNode {
  const colors = useTheme();
  const transitionMs = useTransitionMs();
  const { restoration } = useRuntime();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [launchState, setLaunchState] = useState<'restoring' | 'failed' | 'ready'>('restoring');
  const isVisible = launchState !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoration.then((result) => setLaunchState(result === 'failed' ? 'failed' : 'ready'));
  }, [restoration]);

  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <AppFrame>
      <StatusBar hidden />
      <TransportWakeLock />
      <ThemeProvider
        value={{
          ...DefaultTheme,
          colors: { ...DefaultTheme.colors, background: colors.background },
        }}
      >
        <Stack
          screenOptions={{
            headerShown: false,
            autoHideHomeIndicator: true,
            animation: transitionMs > 0 ? 'fade' : 'none',
            animationDuration: transitionMs,
          }}
        />
      </ThemeProvider>
      {launchState === 'failed' && (
        <Dialog
          title="Couldn't open your last session"
          message="It is still in Sessions, unchanged. A new session is open instead."
          confirmText="OK"
          onConfirm={() => setLaunchState('ready')}
        />
      )}
    </AppFrame>
  );
}
