import { createCaseContext } from '@/lib/practice/case-context';
import { getCaseResults } from '@/lib/practice/case-results';
import { getCaseMessage, getCaseOutcome, getShownWaveformId } from '@/lib/practice/case-view';
import { findCase } from '@/lib/practice/load-cases';

import { SessionDriver } from './session-driver';

/** Plays a bundled practice case on the real stores. */
export class CaseDriver extends SessionDriver {
  constructor(caseId: string) {
    super(findCase(caseId)!.protocolId, { isPractice: true, caseId });
  }

  get caseContext() {
    return createCaseContext(this.record, this.app.content, this.nowMs)!;
  }

  get waveformId() {
    return getShownWaveformId(this.caseContext);
  }

  get outcome() {
    return getCaseOutcome(this.caseContext);
  }

  /** The team's finding, or the kind of the mistake that has feedback. */
  get message() {
    const message = getCaseMessage(this.caseContext);
    return message.type === 'feedback' ? message.mistake.kind : message.text;
  }

  get mistakes() {
    return getCaseResults(this.caseContext).mistakes.map(({ kind }) => kind);
  }

  /** The status of each critical action, by its label. */
  get statuses() {
    const { actions } = getCaseResults(this.caseContext);
    return Object.fromEntries(actions.map(({ label, status }) => [label, status]));
  }

  /** Waits out the double-tap lock, then presses "Skip ahead". */
  skipAhead() {
    return this.wait(1).runCommand({ type: 'skip_ahead' });
  }
}

export function startCase(caseId: string) {
  return new CaseDriver(caseId);
}
