import type { LayoutSize } from '@/hooks/use-layout';

export interface Viewport {
  width: number;
  height: number;
}

/** The font size and line height of the dialogue at scale 1. */
const DIALOGUE_FONT_SIZE = 18;
const DIALOGUE_LINE_HEIGHT = 22;
const MIN_FONT_SIZE = 15;
const MAX_FONT_SIZES = { tight: 16, compact: 18, regular: 18, large: 24 };
/** Inter's mean advance in ems, with an allowance for the space that wrapping leaves. */
const CHARACTER_WIDTH = 0.54;

/** The font size and line height of a checklist item at scale 1. */
const ITEM_FONT_SIZE = 16;
const ITEM_LINE_HEIGHT = 19;
const ITEM_FONT_SIZES = { tight: 14, compact: 15, regular: 17, large: 19 };
const HALF_ROW_FONT_SIZE = 15;
const REDUCED_ROW_FONT_SIZE = 13;
/** The width of the check box and of the count of hidden items, and an allowance for semibold type. */
const ITEM_INSET = 80;
const MIN_ROW_HEIGHT = 44;
/** One checklist row, or two lines of dialogue. */
export const MIN_INSTRUCTION_HEIGHT = MIN_ROW_HEIGHT;
const MAX_ROW_HEIGHT = 56;
/** The longest item that fits in two lines of half a row. */
const HALF_ROW_MAX_LENGTH = 24;
const TWO_COLUMN_MIN_WIDTH = 300;

function estimateLineCount(length: number, fontSize: number, width: number): number {
  return Math.ceil((length * fontSize * CHARACTER_WIDTH) / width);
}

function estimateHeight(length: number, fontSize: number, width: number): number {
  const lineHeight = (fontSize * DIALOGUE_LINE_HEIGHT) / DIALOGUE_FONT_SIZE;
  return estimateLineCount(length, fontSize, width) * lineHeight;
}

/**
 * The scale of the largest type at which `length` characters fit in `viewport`. A `systemScale` over 1
 * enlarges it, for as long as two lines stay visible.
 */
export function getDialogueScale(
  length: number,
  viewport: Viewport,
  size: LayoutSize,
  systemScale: number,
): number {
  let fontSize = MAX_FONT_SIZES[size];
  while (
    fontSize > MIN_FONT_SIZE &&
    estimateHeight(length, fontSize, viewport.width) > viewport.height
  )
    fontSize -= 1;
  const twoLineScale = viewport.height / (2 * DIALOGUE_LINE_HEIGHT);
  const scale = Math.min((fontSize / DIALOGUE_FONT_SIZE) * systemScale, twoLineScale);
  return Math.max(MIN_FONT_SIZE / DIALOGUE_FONT_SIZE, scale);
}

export interface ChecklistGrid {
  columnCount: number;
  rowHeight: number;
  textScale: number;
  maxLineCount: number;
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
  const maxLength = Math.max(0, ...items.map((item) => item.length));
  const fullRowFontSize = ITEM_FONT_SIZES[size] * systemScale;
  const labelHeight =
    (estimateLineCount(maxLength, fullRowFontSize, width - ITEM_INSET) *
      fullRowFontSize *
      ITEM_LINE_HEIGHT) /
    ITEM_FONT_SIZE;
  const maxRowCount = Math.max(1, Math.floor(height / Math.max(MIN_ROW_HEIGHT, labelHeight + 2)));
  const isRowReduced = height < MIN_ROW_HEIGHT;
  const canSplitRows =
    width >= TWO_COLUMN_MIN_WIDTH && maxLength <= HALF_ROW_MAX_LENGTH && !isRowReduced;
  const columnCount = items.length > maxRowCount && canSplitRows ? 2 : 1;
  const rowCount = Math.min(maxRowCount, Math.ceil(items.length / columnCount));
  const hiddenCount = Math.max(0, items.length - rowCount * columnCount);
  const maxRowHeight = hiddenCount > 0 ? Infinity : Math.max(MAX_ROW_HEIGHT, labelHeight + 2);
  const rowHeight = Math.min(maxRowHeight, height / rowCount);

  let fontSize = fullRowFontSize;
  if (columnCount > 1) fontSize = Math.min(ITEM_FONT_SIZES[size], HALF_ROW_FONT_SIZE);
  if (isRowReduced) fontSize = REDUCED_ROW_FONT_SIZE;
  const textScale = fontSize / ITEM_FONT_SIZE;
  const maxLineCount = Math.max(1, Math.floor(rowHeight / (ITEM_LINE_HEIGHT * textScale)));
  return { columnCount, rowHeight, textScale, maxLineCount, hiddenCount };
}
