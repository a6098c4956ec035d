import { vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext } from '@/hooks/use-app';
import type { App } from '@/stores/create-app';
import { connectDevice } from '@/subscriptions/connect-device';
import { getColorVariables, useColors } from '@/theme';

interface AppProviderProps {
  app: App;
  children: ReactNode;
}

/** Sits above the router, so that the beat and the reminders outlive a render error. */
export function AppProvider({ app, children }: AppProviderProps): ReactNode {
  const colors = useColors();
  const style = [vars(getColorVariables(colors)), { flex: 1, backgroundColor: colors.page }];
  useEffect(() => connectDevice(app), [app]);
  return (
    <AppContext value={app}>
      <GestureHandlerRootView>
        <View style={style}>{children}</View>
      </GestureHandlerRootView>
    </AppContext>
  );
}
