import { createStore, type StoreApi } from 'zustand/vanilla';

import { createControlActions } from './control-actions';
import type { SessionDependencies } from './dependencies';
import { createSessionDispatcher } from './dispatcher';
import { createEntryActions } from './entry-actions';
import { createLifecycleActions } from './lifecycle-actions';
import type { SessionStoreState } from './types';

export function createSessionStore(dependencies: SessionDependencies): StoreApi<SessionStoreState> {
  const { services, content, saveSession } = dependencies;
  return createStore<SessionStoreState>((setData, getData) => {
    const environment = { content, createId: services.createId };
    const dispatcher = createSessionDispatcher({
      services,
      environment,
      getData,
      setData,
      saveSession,
    });
    const actionDependencies = { ...dependencies, dispatcher, getData, setData };
    return {
      active: null,
      nowMs: services.clock.getWallTimeMs(),
      alert: null,
      pendingDose: null,
      lastEndedId: null,
      hasUnreadableSession: false,
      ...createLifecycleActions(actionDependencies),
      ...createEntryActions(actionDependencies),
      ...createControlActions(actionDependencies),
    };
  });
}
