import type { Content } from '@/lib/protocols/load-content';
import type { SessionRecord } from '@/lib/session/record';
import type { Settings } from '@/models/settings';
import type { Services } from '@/services/types';
import type { ReadResult } from '@/stores/storage/session-repository';
import type { StorageState } from '@/stores/storage/store';

import type { SessionDispatcher } from './dispatcher';
import type { SessionData } from './types';

export interface SessionDependencies {
  services: Services;
  content: Content;
  runJob: StorageState['runJob'];
  getSettings(): Settings;
  readActiveArea(): ReadResult[];
  saveSession(record: SessionRecord): void;
}

export interface ActionDependencies extends SessionDependencies {
  dispatcher: SessionDispatcher;
  getData(): SessionData;
  setData(data: Partial<SessionData>): void;
}
