import { getActionButtons } from '@/lib/display/buttons';
import { getMainTimer, getTiles } from '@/lib/display/panel';
import { getPrompt } from '@/lib/prompts/get-prompt';
import type { ProtocolFiles } from '@/lib/protocols/load-content';
import { formatSessionLog } from '@/lib/report/copy-text';
import { getDueDrugs } from '@/lib/rules/drug-status';
import { createRuleContext } from '@/lib/rules/transition';
import { applyCorrection, type Correction } from '@/lib/session/corrections';
import { formatTimer } from '@/lib/time';
import type { Outcome, ProtocolId } from '@/models/clinical';
import type { Settings } from '@/models/settings';
import { type App, createApp } from '@/stores/create-app';
import { connectDevice } from '@/subscriptions/connect-device';

import { createFakeServices, type FakeServices, START_TIME_MS } from './fake-services';

interface DriverOptions {
  isPractice?: boolean;
  settings?: Partial<Settings>;
  protocolFiles?: ProtocolFiles;
  /** The device's clock at the start. */
  wallMs?: number;
}

const openDrivers = new Set<SessionDriver>();

afterEach(() => openDrivers.forEach((driver) => driver.close()));

function requireResult(result: string, expected: string, description: string) {
  if (result !== expected) throw new Error(`${description} returned "${result}"`);
}

/**
 * Runs one session on the real stores, rules and protocols, with fake services and no screen.
 * A time such as '2:40' counts from the press that started the session. An action throws if the app
 * ignores it; call `store` to test a refusal.
 */
export class SessionDriver {
  services: FakeServices;
  app: App;
  readonly sessionId: string;
  private readonly startMs: number;
  private disconnect: () => void;

  constructor(protocolId: ProtocolId, options: DriverOptions) {
    const { isPractice = false, settings, protocolFiles, wallMs = START_TIME_MS } = options;
    this.startMs = wallMs;
    this.services = createFakeServices({ wallMs });
    this.app = createApp(this.services, protocolFiles);
    this.disconnect = connectDevice(this.app);
    openDrivers.add(this);
    this.app.settingsStore
      .getState()
      .updateSettings({ disclaimerAcceptedAt: new Date(wallMs).toISOString(), ...settings });
    requireResult(this.store.startSession({ protocolId, isPractice }), 'started', 'startSession');
    this.sessionId = this.store.active!.id;
  }

  get store() {
    return this.app.sessionStore.getState();
  }

  /** The session, whether it is active or has ended. */
  get record() {
    if (this.store.active) return this.store.active;
    const result = this.app.historyStore.getState().openSession(this.sessionId);
    if (result.status !== 'found') throw new Error(`openSession returned "${result.status}"`);
    return result.record;
  }

  get state() {
    return this.record.state;
  }

  get nowMs() {
    return this.services.clock.wallMs + this.state.clockOffsetMs;
  }

  get context() {
    return createRuleContext(this.record, this.app.content, this.nowMs)!;
  }

  get prompt() {
    return getPrompt(this.context, this.app.settingsStore.getState().settings.weightUnit);
  }

  get buttons() {
    return getActionButtons(this.context);
  }

  get mainTimer() {
    return getMainTimer(this.context);
  }

  get tiles() {
    return getTiles(this.context);
  }

  /** For example, ['amiodarone 300 mg due', 'epinephrine_iv 1 mg overdue']. */
  get dueDoses() {
    return getDueDrugs(this.context).map(
      ({ drug, amount, urgency }) => `${drug.id} ${amount} ${urgency}`,
    );
  }

  /** The text of each action that is not struck out, in recorded order. */
  get actionTexts() {
    return this.record.log
      .filter(({ kind, undone }) => kind === 'action' && !undone)
      .map(({ text }) => text);
  }

  get copiedText() {
    return formatSessionLog(this.record, this.nowMs);
  }

  getButton(actionId: string) {
    return this.buttons.find((button) => button.actionId === actionId);
  }

  /** The logged reminders that match `pattern`, as in '5:40 Epinephrine 1 mg IV/IO due'. */
  getReminders(pattern = /./) {
    return this.record.log
      .filter(({ kind, text }) => kind === 'reminder' && pattern.test(text))
      .map(({ at, text }) => `${formatTimer((Date.parse(at) - this.startMs) / 1000)} ${text}`);
  }

  /** The last recorded entry whose text starts with `textStart`. */
  getEntry(textStart: string) {
    const entry = this.record.log.filter(({ text }) => text.startsWith(textStart)).at(-1);
    if (!entry) throw new Error(`No entry starts with textStart="${textStart}"`);
    return entry;
  }

  /** Converts a time such as '2:40' or '-0:30' to epoch milliseconds. */
  getTimeMs(time: string) {
    const [minutes, seconds] = time.replace('-', '').split(':').map(Number);
    return this.startMs + (time.startsWith('-') ? -1000 : 1000) * (minutes * 60 + seconds);
  }

  /** Moves the clock in one step and ticks once, as after a suspension. */
  advanceTime(durationMs: number) {
    this.services.clock.advanceTime(durationMs);
    this.services.audioCues.emitStatus();
    return this;
  }

  /** Ticks every second, so that each tone and utterance on the way is produced. */
  wait(durationSec: number) {
    if (durationSec < 0) throw new Error(`durationSec=${durationSec} is negative`);
    for (let remainingMs = durationSec * 1000; remainingMs > 0; remainingMs -= 1000)
      this.advanceTime(Math.min(remainingMs, 1000));
    return this;
  }

  waitUntil(time: string) {
    return this.wait((this.getTimeMs(time) - this.nowMs) / 1000);
  }

  /** Presses each button in turn. Throws if one asks for a confirmation. */
  press(...actionIds: string[]) {
    for (const id of actionIds) requireResult(this.store.pressAction(id), 'logged', `Press ${id}`);
    return this;
  }

  pressAndConfirm(actionId: string) {
    requireResult(this.store.pressAction(actionId), 'needs_confirmation', `Press ${actionId}`);
    this.store.confirmDose();
    return this;
  }

  /** Presses "Shockable", then "Shock delivered", at each of `times`. */
  deliverShocks(...times: string[]) {
    for (const time of times) this.waitUntil(time).press('shockable', 'shock_delivered');
    return this;
  }

  logEvent(optionId: string, agoSec = 0, value?: number) {
    requireResult(this.store.logEvent(optionId, agoSec, value), 'logged', `Event ${optionId}`);
    return this;
  }

  undoLast() {
    const { log } = this.record;
    this.store.undoLast();
    if (this.record.log === log) throw new Error('undoLast changed nothing');
    return this;
  }

  /** Corrects the active or the ended session. Returns false if the correction is refused. */
  tryCorrection(correction: Correction) {
    if (this.store.active) return this.store.correctLog(correction) === 'logged';
    const corrected = applyCorrection(this.record, correction, this.nowMs);
    if (corrected) this.app.historyStore.getState().saveSession(corrected);
    return corrected !== null;
  }

  correctLog(correction: Correction) {
    if (!this.tryCorrection(correction)) throw new Error(`Refused: ${JSON.stringify(correction)}`);
    return this;
  }

  strikeEntry(textStart: string) {
    return this.correctLog({ type: 'strike', entryId: this.getEntry(textStart).id });
  }

  restoreEntry(textStart: string) {
    return this.correctLog({ type: 'restore', entryId: this.getEntry(textStart).id });
  }

  retimeEntry(textStart: string, time: string) {
    const entryId = this.getEntry(textStart).id;
    return this.correctLog({ type: 'retime', entryId, atMs: this.getTimeMs(time) });
  }

  endSession(outcome: Outcome | null) {
    requireResult(this.store.endSession(outcome), 'logged', 'endSession');
    return this;
  }

  reopenSession() {
    requireResult(this.store.reopenSession(this.record), 'logged', 'reopenSession');
    return this;
  }

  /** Kills the app and launches it `absenceSec` later. Only storage and the wall clock carry over. */
  relaunch(absenceSec = 0, protocolFiles?: ProtocolFiles) {
    const storage = this.services.storage.clone();
    const wallMs = this.services.clock.wallMs + Math.round(absenceSec * 1000);
    this.disconnect();
    this.services = createFakeServices({ storage, wallMs });
    this.app = createApp(this.services, protocolFiles);
    this.disconnect = connectDevice(this.app);
    return this;
  }

  /** Stops the app's interval. Runs after each test for every driver that is still open. */
  close() {
    this.disconnect();
    openDrivers.delete(this);
  }
}

export function startArrest(options: DriverOptions = {}) {
  return new SessionDriver('acls', options);
}

export function startAnaphylaxis(options: DriverOptions = {}) {
  return new SessionDriver('anaphylaxis', options);
}
