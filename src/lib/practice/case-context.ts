import type { Content } from '@/lib/protocols/load-content';
import type { SessionRecord } from '@/lib/session/record';
import type { PracticeCase } from '@/models/practice-case';

import { findCase } from './load-cases';
import { type Patient, simulatePatient } from './patient';

/** The input of every rule of a case. */
export interface CaseContext {
  practiceCase: PracticeCase;
  patient: Patient;
  record: SessionRecord;
  content: Content;
  /** Session time, which stops at the session's end. */
  nowMs: number;
}

/** Every case can arrest, so each needs the arrest protocol as well as its own. */
export function isCasePlayable({ protocolId }: PracticeCase, { protocols }: Content): boolean {
  return protocols.acls !== null && protocols[protocolId] !== null;
}

/** Null for a session that plays no valid case. */
export function createCaseContext(
  record: SessionRecord,
  content: Content,
  sessionTimeMs: number,
): CaseContext | null {
  const practiceCase = findCase(record.metadata.caseId);
  const { acls } = content.protocols;
  if (!practiceCase || !acls) return null;
  const nowMs = record.state.endedAtMs ?? sessionTimeMs;
  const patient = simulatePatient(practiceCase, record.log, acls.timing.cycleSec, nowMs);
  return { practiceCase, patient, record, content, nowMs };
}
