import type { Content } from '@/lib/protocols/load-content';
import { MINUTE_MS } from '@/lib/time';
import type { KeyValueStore, Storage } from '@/services/types';
import { writeSessionKeys } from '@/stores/storage/session-records';

import { loadBundledContent, runScript } from './run-script';
import { SAMPLE_SCRIPTS } from './sample-sessions';

const SAMPLE_SPACING_MS = 5_300 * MINUTE_MS;

interface SampleOptions {
  sessionCount: number;
  hasUnreadableRecord: boolean;
  nowMs: number;
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
  };
}

/** A session whose first shock entry fails validation. */
function addDamagedSample(history: KeyValueStore, startedAtMs: number, content: Content): void {
  const [script] = SAMPLE_SCRIPTS;
  if (!script) return;
  writeSessionKeys(history, runScript(script, 'sample-damaged', startedAtMs, content), content);
  const logText = history.getString('log:sample-damaged') ?? '';
  history.set('log:sample-damaged', logText.replace('"increments":"shock"', '"increments":"?"'));
}

/** Replaces the history area with samples in memory, so that they never mix with stored sessions. */
export function addSampleHistory(
  storage: Storage,
  { sessionCount, hasUnreadableRecord, nowMs }: SampleOptions,
): Storage {
  const history = createMemoryStore();
  const content = loadBundledContent();
  for (let index = 0; index < sessionCount; index += 1) {
    const script = SAMPLE_SCRIPTS[index % SAMPLE_SCRIPTS.length];
    const startedAtMs = nowMs - 60 * MINUTE_MS - index * SAMPLE_SPACING_MS;
    if (script)
      writeSessionKeys(
        history,
        runScript(script, `sample-${index}`, startedAtMs, content),
        content,
      );
  }
  if (hasUnreadableRecord) {
    history.set('log:sample-unreadable', '{"formatVersion":1,"entries":[{"id"');
    addDamagedSample(history, nowMs - 30 * 60 * MINUTE_MS, content);
  }
  return { openArea: (area) => (area === 'history' ? history : storage.openArea(area)) };
}
