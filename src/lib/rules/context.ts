import type { SessionState } from '@/lib/session/state';
import type { Protocol } from '@/models/protocol';

/** The input of every rule. `nowMs` is session time: the clock plus the session's offset. */
export interface RuleContext<CurrentProtocol extends Protocol = Protocol> {
  state: SessionState;
  protocol: CurrentProtocol;
  nowMs: number;
}
