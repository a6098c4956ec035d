import type { Content } from '@/lib/protocols/load-content';
import type { SessionRecord } from '@/lib/session/record';
import type { SessionState } from '@/lib/session/state';
import type { AclsProtocol, Protocol } from '@/models/protocol';
import type { SessionMetadata } from '@/models/session';
import type { Settings } from '@/models/settings';

/** What the rules read, apart from the session and the time. */
export interface RuleInputs {
  content: Content;
  settings: Settings;
}

/** The input of every rule. `nowMs` is session time: the clock plus the session's offset. */
export interface RuleContext<CurrentProtocol extends Protocol = Protocol> {
  state: SessionState;
  metadata: SessionMetadata;
  protocol: CurrentProtocol;
  settings: Settings;
  nowMs: number;
}

export type AclsContext = RuleContext<AclsProtocol>;

/** Returns null if the session's current protocol failed validation. */
export function createRuleContext(
  { state, metadata }: Pick<SessionRecord, 'state' | 'metadata'>,
  { content, settings }: RuleInputs,
  nowMs: number,
): RuleContext | null {
  const protocol = content.protocols[state.protocolId];
  return protocol && { state, metadata, protocol, settings, nowMs };
}

export function isAclsContext(context: RuleContext): context is AclsContext {
  return context.protocol.id === 'acls';
}
