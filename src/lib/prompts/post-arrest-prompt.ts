import { getStep } from '@/lib/protocols/steps';
import type { AclsContext } from '@/lib/rules/context';
import { isResumingCpr, needsDisarming } from '@/lib/rules/pacing';
import { getPostArrestTopics } from '@/lib/rules/post-arrest';
import { decapitalizeText, fillPlaceholders, joinSentences } from '@/lib/text';

import { getAnaphylaxisAddition } from './arrest-messages';
import { getPulseCheckMessage, getTopicMessage, listUrgentTopicIds } from './post-arrest-messages';
import type { KeyedMessage, Prompt, SpokenLine } from './types';

interface Agenda {
  /** The messages that apply now. The first has the headline. */
  current: [KeyedMessage, ...KeyedMessage[]];
  /** The messages of every open topic. */
  open: KeyedMessage[];
  /** The first open topic whose turn is still to come. */
  next: KeyedMessage | undefined;
  isOpening: boolean;
}

function getAgenda(context: AclsContext): Agenda {
  const { state, protocol, nowMs } = context;
  const topics = getPostArrestTopics(context);
  const openTopics = topics.filter(({ isOpen }) => isOpen);
  const isOpening = topics.every(({ turnStartMs }) => nowMs < turnStartMs);
  const inTurn = openTopics.find((topic) => nowMs >= topic.turnStartMs && nowMs < topic.turnEndMs);
  // Once every topic has had its turn, the card returns to the first that is still open.
  const topic = inTurn ?? openTopics.find(({ canClose }) => canClose);

  const { headline, dialogue, cue } = getStep(protocol, 'post_arrest');
  const opening = { headline, dialogue, cue, key: `post_arrest:${state.episode.entryId}` };
  const monitoring = { ...protocol.postArrest.messages.monitoring, key: 'monitoring' };
  const topicMessage = topic ? getTopicMessage(context, topic.id) : monitoring;
  const scheduled = isOpening ? opening : topicMessage;
  const [first = scheduled, ...others] = [
    ...listUrgentTopicIds(context).map((id) => getTopicMessage(context, id)),
    getPulseCheckMessage(context),
    scheduled,
  ].filter((message) => message !== null);
  const current: Agenda['current'] = [first, ...others.filter(({ key }) => key !== first.key)];

  const next = openTopics
    .filter(({ turnStartMs }) => nowMs < turnStartMs)
    .map(({ id }) => getTopicMessage(context, id))
    .find(({ key }) => key !== first.key);
  const open = [...openTopics.map(({ id }) => getTopicMessage(context, id)), monitoring];
  return { current, open, next, isOpening };
}

function getDisarmSentence(context: AclsContext): string | null {
  return isResumingCpr(context) && needsDisarming(context) ? context.protocol.phrases.disarm : null;
}

export function getPostArrestPrompt(context: AclsContext): Prompt {
  const { phrases, postArrest } = context.protocol;
  const { current, next, isOpening } = getAgenda(context);
  const [{ headline, dialogue, cue, detail }, concurrent] = current;
  const disarm = getDisarmSentence(context);
  const addition = isOpening && getAnaphylaxisAddition(context);
  const hinted = concurrent ?? next;
  const hintText = concurrent ? phrases.meanwhile : postArrest.nextTopic;
  return {
    kind: 'step',
    title: getStep(context.protocol, 'post_arrest').title,
    headline,
    dialogue: joinSentences(disarm, dialogue, addition),
    cue: joinSentences(disarm, cue, addition) || null,
    urgency: 'none',
    detail: detail ?? null,
    hint: hinted
      ? {
          variant: 'look_ahead',
          lines: [fillPlaceholders(hintText, { topic: decapitalizeText(hinted.headline) })],
        }
      : null,
    targets: [],
  };
}

/** An open topic stays in the list out of its turn, deferred, so that it is said only once. */
export function getPostArrestLines(context: AclsContext): SpokenLine[] {
  const { entryId } = context.state.episode;
  const { current, open } = getAgenda(context);
  const disarm = getDisarmSentence(context);
  const addition = getAnaphylaxisAddition(context);
  const currentLines = current.map(({ key, dialogue }) => ({ key, text: dialogue }));
  const deferredLines = open
    .map(({ key, dialogue }) => ({ key, text: dialogue, isDeferred: true }))
    .filter(({ key }) => !currentLines.some((line) => line.key === key));
  return [
    ...(disarm ? [{ key: `disarm:${entryId}`, text: disarm }] : []),
    ...currentLines.filter(
      ({ key }, index) => currentLines.findIndex((line) => line.key === key) === index,
    ),
    ...(addition ? [{ key: `anaphylaxis:${entryId}`, text: addition }] : []),
    ...deferredLines,
  ];
}
