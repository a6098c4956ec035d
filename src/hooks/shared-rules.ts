import memoizeOne from 'memoize-one';

import { getButtons } from '@/lib/display/buttons';
import { getDetailOffer } from '@/lib/display/detail-offer';
import { getMainTimer } from '@/lib/display/main-timer';
import { getTiles } from '@/lib/display/tiles';
import { getPrompt } from '@/lib/prompts/get-prompt';
import type { Content } from '@/lib/protocols/load-content';
import { createRuleContext, type RuleContext } from '@/lib/rules/context';
import { isSessionIdle } from '@/lib/session/lifecycle';
import type { SessionRecord } from '@/lib/session/record';
import type { Settings } from '@/models/settings';

// The rules that several components read. Each runs once for a tick or a press, and its callers
// share the result, so they must not mutate it.

export const selectContext = memoizeOne(
  (record: SessionRecord, content: Content, settings: Settings, nowMs: number) =>
    createRuleContext(record, { content, settings }, nowMs),
);
export const selectDetailOffer = memoizeOne(
  (record: SessionRecord, content: Content, settings: Settings, nowMs: number) =>
    getDetailOffer(record, { content, settings }, nowMs),
);
export const selectPrompt = memoizeOne(getPrompt);
export const selectButtons = memoizeOne(getButtons);
export const selectMainTimer = memoizeOne(getMainTimer);
export const selectTiles = memoizeOne(getTiles);

/** Null while the session is idle. */
export function selectHeadline(context: RuleContext): string | null {
  return isSessionIdle(context.state, context.nowMs) ? null : selectPrompt(context).headline;
}
