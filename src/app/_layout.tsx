import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ToastHost } from '@/components/common/toast-host';
import { TextScale } from '@/components/ui/text';
import { useColors } from '@/theme';

export { ErrorScreen as ErrorBoundary } from '@/components/common/error-screen';

/** Keeps the tabs under a route that is opened by a link, so that going back always works. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const colors = useColors();
  return (
    <TextScale limit="reading">
      <StatusBar style="auto" />
      <OverlayProvider>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        >
          <Stack.Screen name="(tabs)" />
          {/* No swipe-back gesture, which a gloved press near the edge could trigger. */}
          <Stack.Screen
            name="session/index"
            options={{ animation: 'fade', animationDuration: 120, gestureEnabled: false }}
          />
        </Stack>
      </OverlayProvider>
      <ToastHost />
    </TextScale>
  );
}
