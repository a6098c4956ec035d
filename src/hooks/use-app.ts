import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/models/settings';
import type { App } from '@/stores/create-app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp must be called inside AppProvider');
  return app;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().settingsStore, ({ settings }) => settings[key]);
}
