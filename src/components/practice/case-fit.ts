import { MIN_INSTRUCTION_HEIGHT } from '@/components/session/prompt-fit';
import type { LayoutSize } from '@/hooks/use-layout';

export const CASE_GAP = 3;
/** Two lines of a message across the card. */
export const CARD_LINE_HEIGHTS: Record<LayoutSize, number> = {
  tight: 32,
  compact: 34,
  regular: 40,
  large: 72,
};
/** Three lines of a message in the position of the mini-log. */
export const LOG_LINE_HEIGHTS: Record<LayoutSize, number> = {
  tight: 46,
  compact: 45,
  regular: 53,
  large: 84,
};

const MIN_STRIP_HEIGHT = 52;
const MAX_STRIP_HEIGHTS: Record<LayoutSize, number> = {
  tight: 80,
  compact: 80,
  regular: 92,
  large: 180,
};

/** Three lines of dialogue and a hint. A strip grows only into the room beyond this. */
const FULL_INSTRUCTION_HEIGHTS: Record<LayoutSize, number> = {
  tight: 104,
  compact: 72,
  regular: 116,
  large: 140,
};

export interface CaseFit {
  stripHeight: number;
  hasLine: boolean;
  hasInstruction: boolean;
}

/**
 * Shares `height` among the strip, the message and the instruction. Where it runs out, the
 * instruction yields to a strip or to feedback, and a finding yields to the instruction.
 */
export function getCaseFit(
  height: number,
  size: LayoutSize,
  hasStrip: boolean,
  lineKind: 'feedback' | 'finding' | null,
): CaseFit {
  const remainder = height - (lineKind ? CARD_LINE_HEIGHTS[size] + CASE_GAP : 0);
  if (!hasStrip) {
    const isRoomForBoth = remainder >= MIN_INSTRUCTION_HEIGHT;
    const hasLine =
      lineKind !== null && (isRoomForBoth || (lineKind === 'feedback' && remainder >= -CASE_GAP));
    return { stripHeight: 0, hasLine, hasInstruction: isRoomForBoth || !hasLine };
  }
  const hasLine = lineKind !== null && remainder >= MIN_STRIP_HEIGHT / 2;
  const stripRoom = (hasLine ? remainder : height) - CASE_GAP;
  const hasInstruction = stripRoom >= MIN_STRIP_HEIGHT + MIN_INSTRUCTION_HEIGHT;
  const sharedHeight = Math.min(
    MAX_STRIP_HEIGHTS[size],
    Math.max(MIN_STRIP_HEIGHT, stripRoom - FULL_INSTRUCTION_HEIGHTS[size]),
  );
  return {
    stripHeight: Math.floor(hasInstruction ? sharedHeight : stripRoom),
    hasLine,
    hasInstruction,
  };
}
