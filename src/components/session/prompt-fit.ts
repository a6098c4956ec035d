import type { LayoutSize } from '@/hooks/use-layout';

export interface Viewport {
  width: number;
  height: number;
}

/** The font size and line height of the dialogue at scale 1. */
const DIALOGUE_FONT_SIZE = 18;
const DIALOGUE_LINE_HEIGHT = 22;
const MIN_FONT_SIZE = 15;
/** The system's text size multiplies `base` at most. Only free room enlarges the dialogue to `max`. */
const DIALOGUE_FONT_SIZES = {
  tight: { base: 16, max: 16 },
  compact: { base: 18, max: 20 },
  regular: { base: 18, max: 22 },
  large: { base: 24, max: 30 },
};
/** Inter's mean advance in ems, rounded up. */
const CHARACTER_WIDTH = 0.51;

/** The font size and line height of a checklist item at scale 1. */
const ITEM_FONT_SIZE = 16;
const ITEM_LINE_HEIGHT = 19;
const ITEM_FONT_SIZES = { tight: 14, compact: 15, regular: 17, large: 22 };
const HALF_ROW_FONT_SIZES = { tight: 14, compact: 15, regular: 15, large: 17 };
const REDUCED_ROW_FONT_SIZE = 13;
/** The width of the check box and of the count of hidden items, and an allowance for semibold type. */
const ITEM_INSET = 80;
const MIN_ROW_HEIGHT = 44;
/** One checklist row, or two lines of dialogue. */
export const MIN_INSTRUCTION_HEIGHT = MIN_ROW_HEIGHT;
const MAX_ROW_HEIGHTS = { tight: 56, compact: 56, regular: 56, large: 72 };
/** The characters on one line of half a row, which has two lines. */
const HALF_ROW_LINE_LENGTH = 14;
const TWO_COLUMN_MIN_WIDTH = 300;

/** The lines that `text` takes when it breaks at spaces, with `lineLength` characters to a line. */
function countLines(text: string, lineLength: number): number {
  let lineCount = 1;
  let length = -1;
  for (const word of text.split(' ')) {
    length += 1 + word.length;
    if (length > lineLength && length > word.length) {
      lineCount += 1;
      length = word.length;
    }
  }
  return lineCount;
}

function estimateLineCount(text: string, fontSize: number, width: number): number {
  return countLines(text, width / (fontSize * CHARACTER_WIDTH));
}

function estimateDialogueHeight(text: string, fontSize: number, width: number): number {
  const lineHeight = (fontSize * DIALOGUE_LINE_HEIGHT) / DIALOGUE_FONT_SIZE;
  return estimateLineCount(text, fontSize, width) * lineHeight;
}

export interface DialogueRoom extends Viewport {
  /** The part of `height` that is taken by the notes that scroll with the dialogue. */
  notesHeight: number;
  /** False if other content follows, whose height is unknown. */
  canFill: boolean;
}

/**
 * The scale of the largest type at which `text` and its notes fit in `room`. A `systemScale` over 1
 * enlarges it, for as long as two lines stay visible.
 */
export function getDialogueScale(
  text: string,
  { width, height, notesHeight, canFill }: DialogueRoom,
  size: LayoutSize,
  systemScale: number,
): number {
  const { base, max } = DIALOGUE_FONT_SIZES[size];
  let fittedSize = canFill ? max : base;
  while (
    fittedSize > MIN_FONT_SIZE &&
    estimateDialogueHeight(text, fittedSize, width) > height - notesHeight
  )
    fittedSize -= 1;
  const twoLineSize = (height / (2 * DIALOGUE_LINE_HEIGHT)) * DIALOGUE_FONT_SIZE;
  const enlargedSize = Math.min(Math.min(fittedSize, base) * systemScale, twoLineSize);
  return Math.max(fittedSize, enlargedSize) / DIALOGUE_FONT_SIZE;
}

export interface ChecklistGrid {
  columnCount: number;
  rowHeight: number;
  textScale: number;
  maxLineCount: number;
  /** The viewport is lower than one full row. */
  isRowReduced: boolean;
  /** The items beyond the last row of `viewport`. */
  hiddenCount: number;
}

/** Sizes the rows for the longest item, and so that the edge of `viewport` falls between two rows. */
export function getChecklistGrid(
  items: string[],
  { width, height }: Viewport,
  size: LayoutSize,
  systemScale: number,
): ChecklistGrid {
  const fullRowFontSize = ITEM_FONT_SIZES[size] * systemScale;
  const labelLineCount = Math.max(
    1,
    ...items.map((item) => estimateLineCount(item, fullRowFontSize, width - ITEM_INSET)),
  );
  const labelHeight = (labelLineCount * fullRowFontSize * ITEM_LINE_HEIGHT) / ITEM_FONT_SIZE + 2;
  const maxRowCount = Math.max(1, Math.floor(height / Math.max(MIN_ROW_HEIGHT, labelHeight)));
  const isRowReduced = height < MIN_ROW_HEIGHT;
  const canSplitRows =
    width >= TWO_COLUMN_MIN_WIDTH &&
    !isRowReduced &&
    items.every((item) => countLines(item, HALF_ROW_LINE_LENGTH) <= 2);
  const columnCount = items.length > maxRowCount && canSplitRows ? 2 : 1;
  const rowCount = Math.min(maxRowCount, Math.ceil(items.length / columnCount));
  const hiddenCount = Math.max(0, items.length - rowCount * columnCount);
  const maxRowHeight = hiddenCount > 0 ? Infinity : Math.max(MAX_ROW_HEIGHTS[size], labelHeight);
  const rowHeight = Math.min(maxRowHeight, height / rowCount);

  let fontSize = fullRowFontSize;
  if (columnCount > 1) fontSize = HALF_ROW_FONT_SIZES[size];
  if (isRowReduced) fontSize = REDUCED_ROW_FONT_SIZE;
  const textScale = fontSize / ITEM_FONT_SIZE;
  const maxLineCount = Math.max(1, Math.floor(rowHeight / (ITEM_LINE_HEIGHT * textScale)));
  return { columnCount, rowHeight, textScale, maxLineCount, isRowReduced, hiddenCount };
}
