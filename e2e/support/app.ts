import { expect, type Page } from '@playwright/test';

import { serializeRecord } from '@/lib/storage-format';
import { DEFAULT_SETTINGS, type Mode, type Settings } from '@/models/settings';
import type { KeyValueStore, StorageArea } from '@/services/types';
import { writeSessionKeys } from '@/stores/storage/session-records';

import { loadBundledContent, runScript, type SessionScript } from '../../dev/run-script';

const NOW_MS = new Date(2027, 0, 10, 14, 58, 10).getTime();
const content = loadBundledContent();

export interface OpenOptions {
  path?: string;
  /** A stored open session, and its elapsed time when the app opens. */
  session?: SessionScript & { elapsedSec: number };
  mode?: Mode;
  /** Null for a fresh install. */
  settings?: Partial<Settings> | null;
}

/** A write-only area that adds to `values` what the browser preview keeps in localStorage. */
export function createValueWriter(values: Record<string, string>, area: StorageArea) {
  return { set: (key, value) => void (values[`${area}/${key}`] = value) } as KeyValueStore;
}

export function createStoredValues(
  { session, mode = 'guided', settings = {} }: OpenOptions,
  nowMs: number,
) {
  const values: Record<string, string> = {};
  if (settings) {
    const disclaimerAcceptedAt = new Date(nowMs).toISOString();
    values['settings/settings'] = serializeRecord({
      ...DEFAULT_SETTINGS,
      disclaimerAcceptedAt,
      ...settings,
    });
    values['notification-permission'] = 'granted';
  }
  if (session) {
    const startedAtMs = nowMs - session.elapsedSec * 1000;
    const record = runScript({ ...session, mode }, 'open', startedAtMs, content);
    writeSessionKeys(createValueWriter(values, 'active'), record, content);
  }
  return values;
}

/** Opens the dev entry on a clock that runs in real time and that a test can move forward. */
export async function openApp(page: Page, options: OpenOptions = {}) {
  await page.clock.install({ time: NOW_MS });
  await page.addInitScript(
    (values) => {
      if (localStorage.length === 0) Object.assign(localStorage, values);
    },
    createStoredValues(options, NOW_MS),
  );
  await page.goto(options.path ?? (options.session ? '/session' : '/'));
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** The visible button whose accessible name starts with `label`. */
export function getButton(page: Page, label: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .filter({ visible: true })
    .last();
}

export async function advanceTime(page: Page, seconds: number) {
  await page.clock.fastForward(seconds * 1000);
}

/** Presses each button in turn, a second apart, which is beyond the double-tap lock. */
export async function pressButtons(page: Page, ...labels: string[]) {
  for (const label of labels) {
    await getButton(page, label).click();
    await advanceTime(page, 1);
  }
}

export async function swipeRowLeft(page: Page, label: string) {
  const row = page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .filter({ visible: true })
    .first();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row is not visible: label=${label}`);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 30, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 180, y, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeVisible();
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
