import { getButtons } from '@/lib/display/buttons';
import { getMainTimer } from '@/lib/display/main-timer';
import { getTiles } from '@/lib/display/tiles';
import { getChecklist } from '@/lib/prompts/checklist';
import { getPrompt } from '@/lib/prompts/get-prompt';
import type { ProtocolFiles } from '@/lib/protocols/load-content';
import { formatSessionLog } from '@/lib/report/copy-text';
import { createRuleContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drugs';
import type { Command } from '@/lib/session/commands';
import { formatTimer } from '@/lib/time';
import type { ActionId } from '@/models/action';
import type { Outcome, ProtocolId } from '@/models/clinical';
import type { CauseStatus, SituationId } from '@/models/findings';
import type { Measurements } from '@/models/measurements';
import type { Settings } from '@/models/settings';
import { type App, createApp } from '@/stores/create-app';
import { connectDevice } from '@/subscriptions/connect-device';

import { createFakeServices, type FakeServices, START_TIME_MS } from './fake-services';

interface DriverOptions {
  isPractice?: boolean;
  caseId?: string;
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
 * ignores it; call `tryCommand` to test a refusal.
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
    const request = { protocolId, isPractice, caseId: options.caseId };
    requireResult(this.store.startSession(request), 'started', 'startSession');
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
    const { settings } = this.app.settingsStore.getState();
    return createRuleContext(this.record, { content: this.app.content, settings }, this.nowMs)!;
  }

  get prompt() {
    return getPrompt(this.context);
  }

  /** For example, ['CPR quality', '✓ Backboard']. */
  get checklist() {
    return getChecklist(this.context).map(({ label, isChecked }) =>
      isChecked ? `✓ ${label}` : label,
    );
  }

  /** The last utterance, before its abbreviations are expanded. */
  get speech() {
    return this.record.metadata.narration?.utterance?.text;
  }

  get buttons() {
    return getButtons(this.context);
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
    return this.buttons.find((button) => button.id === actionId);
  }

  /** The reminders that match `pattern` and are not struck out, as in '5:40 Epinephrine 1 mg IV/IO due'. */
  getReminders(pattern = /./) {
    return this.record.log
      .filter(({ kind, text, undone }) => kind === 'reminder' && !undone && pattern.test(text))
      .map(({ at, text }) => `${this.formatTime(Date.parse(at))} ${text}`);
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

  /** Converts epoch milliseconds to a time such as '2:40'. */
  formatTime(timeMs: number) {
    return formatTimer((timeMs - this.startMs) / 1000);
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

  /** Goes to `time` in one step. It is much faster than `waitUntil`, and skips what sounds on the way. */
  skipTo(time: string) {
    const durationMs = this.getTimeMs(time) - this.nowMs;
    if (durationMs < 0) throw new Error(`time=${time} is in the past`);
    return this.advanceTime(durationMs);
  }

  /** Gives `command` to the active or the ended session, and returns its result. */
  tryCommand(command: Command) {
    if (this.store.active?.id === this.sessionId) return this.store.dispatch(command);
    const { record } = this;
    return this.store.dispatchToInactive(record, command) === record ? 'ignored' : 'applied';
  }

  runCommand(command: Command) {
    const result = this.tryCommand(command);
    if (result !== 'applied')
      throw new Error(`Refused with result=${result}: ${JSON.stringify(command)}`);
    return this;
  }

  tryPress(actionId: ActionId) {
    return this.tryCommand({ type: 'press', actionId });
  }

  /** Presses each button in turn. Throws if one asks for a confirmation. */
  press(...actionIds: ActionId[]) {
    for (const actionId of actionIds) this.runCommand({ type: 'press', actionId });
    return this;
  }

  pressAndConfirm(actionId: ActionId) {
    requireResult(this.tryPress(actionId), 'needs_confirmation', `Press ${actionId}`);
    return this.runCommand({ type: 'confirm_dose' });
  }

  /** Presses "Shockable", then "Shock delivered", at each of `times`. */
  deliverShocks(...times: string[]) {
    for (const time of times) this.waitUntil(time).press('shockable', 'shock_delivered');
    return this;
  }

  /** As `deliverShocks`, with `skipTo` in place of `waitUntil`. */
  skipThroughShocks(...times: string[]) {
    for (const time of times) this.skipTo(time).press('shockable', 'shock_delivered');
    return this;
  }

  logEvent(optionId: string, agoSec = 0, value?: number) {
    return this.runCommand({ type: 'log_event', optionId, agoSec, value });
  }

  markCause(causeId: string, status: CauseStatus) {
    return this.runCommand({ type: 'mark_cause', causeId, status });
  }

  giveOption(optionId: string) {
    return this.runCommand({ type: 'give_option', optionId });
  }

  markSituations(...situationIds: SituationId[]) {
    for (const situationId of situationIds)
      this.runCommand({ type: 'mark_situation', situationId, isPresent: true });
    return this;
  }

  clearSituation(situationId: SituationId) {
    return this.runCommand({ type: 'mark_situation', situationId, isPresent: false });
  }

  logVitals(measurements: Measurements, agoSec = 0) {
    return this.runCommand({ type: 'log_vitals', measurements, agoSec });
  }

  /** The utterances that begin in the next `durationSec`, and the one that is under way. */
  collectSpeech(durationSec: number) {
    const utterances = new Set([this.record.metadata.narration?.utterance]);
    for (let second = 0; second < durationSec; second += 1)
      utterances.add(this.wait(1).record.metadata.narration?.utterance);
    return [...utterances].flatMap((utterance) => utterance?.text ?? []);
  }

  addNote(text: string) {
    return this.runCommand({ type: 'add_note', text });
  }

  setMode(mode: Settings['defaultMode']) {
    return this.runCommand({ type: 'set_mode', mode });
  }

  toggleItem(itemId: string) {
    return this.runCommand({ type: 'toggle_checklist_item', itemId });
  }

  undoLast() {
    return this.runCommand({ type: 'undo' });
  }

  strikeEntry(textStart: string) {
    return this.runCommand({ type: 'strike', entryId: this.getEntry(textStart).id });
  }

  restoreEntry(textStart: string) {
    return this.runCommand({ type: 'restore', entryId: this.getEntry(textStart).id });
  }

  retimeEntry(textStart: string, time: string) {
    const entryId = this.getEntry(textStart).id;
    return this.runCommand({ type: 'retime', entryId, atMs: this.getTimeMs(time) });
  }

  endSession(outcome: Outcome | null) {
    return this.runCommand({ type: 'end', outcome });
  }

  reopenSession({ isPulseLost = false } = {}) {
    return this.runCommand({ type: 'reopen', isPulseLost });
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
