import type { Box, Rect } from './compute-layout';

// Read once, because access to a global is slow in Jest's sandbox.
const { max, min } = Math;

const TOLERANCE = 1;
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'radio', 'checkbox'];

const isControl = ({ element }: Box) => CONTROL_ROLES.includes(element.props.role ?? '');
const isScrollView = ({ element }: Box) => element.type === 'RCTScrollView';
const hasTestId = (testID: string) => (box: Box) => box.element.props.testID === testID;
const getBottom = ({ y, height }: Rect) => y + height;
const getRight = ({ x, width }: Rect) => x + width;

function findAncestor({ parent }: Box, predicate: (box: Box) => boolean): Box | null {
  return parent && (predicate(parent) ? parent : findAncestor(parent, predicate));
}

function getName({ text, element: { props } }: Box) {
  return `"${text?.content ?? props.accessibilityLabel ?? props['aria-label'] ?? props.role}"`;
}

function isInside(inner: Rect, outer: Rect) {
  const excess = max(
    outer.x - inner.x,
    outer.y - inner.y,
    getRight(inner) - getRight(outer),
    getBottom(inner) - getBottom(outer),
  );
  return excess <= TOLERANCE;
}

function hasOverlap(first: Rect, second: Rect) {
  const width = min(getRight(first), getRight(second)) - max(first.x, second.x);
  const height = min(getBottom(first), getBottom(second)) - max(first.y, second.y);
  return min(width, height) > TOLERANCE;
}

/** Texts and controls outside a scroll view. */
function getFixedBoxes(boxes: Box[]) {
  return boxes.filter((box) => (box.text || isControl(box)) && !findAncestor(box, isScrollView));
}

function findOverflows(boxes: Box[], safeArea: Rect) {
  const isContainer = (box: Box) =>
    isControl(box) || Boolean(box.element.props.accessible) || hasTestId('prompt-card')(box);
  return getFixedBoxes(boxes)
    .filter(
      (box) => !isInside(box, safeArea) || !isInside(box, findAncestor(box, isContainer) ?? box),
    )
    .map((box) => `overflow: ${getName(box)}`);
}

/** Compares text with text, and control with control. */
function findOverlaps(boxes: Box[]) {
  const fixedBoxes = getFixedBoxes(boxes);
  return fixedBoxes.flatMap((box, index) =>
    fixedBoxes
      .slice(index + 1)
      .filter((other) => isControl(box) === isControl(other) && hasOverlap(box, other))
      .map((other) => `overlap: ${getName(box)} and ${getName(other)}`),
  );
}

/** A checklist row may be lower only under a banner. */
function findSmallTargets(boxes: Box[], hasBanner: boolean) {
  return (hasBanner ? getFixedBoxes(boxes) : boxes)
    .filter((box) => isControl(box) && min(box.width, box.height) < MIN_TARGET_SIZE - TOLERANCE)
    .map((box) => `small target: ${getName(box)}`);
}

/** An entry of the mini-log may end in an ellipsis. No other text may, or break inside a word. */
function findTruncatedTexts(boxes: Box[]) {
  return boxes
    .filter((box) => {
      if (!box.text || findAncestor(box, hasTestId('mini-log'))) return false;
      const lineWidths = box.text.getLineWidths(box.width);
      return (
        lineWidths.length > box.text.maxLineCount ||
        lineWidths.length * box.text.lineHeight > box.height + TOLERANCE ||
        max(...lineWidths) > box.width + TOLERANCE
      );
    })
    .map((box) => `truncated: ${getName(box)}`);
}

/** A checklist label must be inside its row, and wholly inside or outside the viewport. */
function findCutRows(boxes: Box[]) {
  return boxes
    .filter((box) => {
      const row = box.text && findAncestor(box, ({ element }) => element.props.role === 'checkbox');
      const viewport = row && findAncestor(row, isScrollView);
      if (!row || !viewport) return false;
      return !isInside(box, row) || (hasOverlap(box, viewport) && !isInside(box, viewport));
    })
    .map((box) => `cut row: ${getName(box)}`);
}

function findHiddenInstruction(boxes: Box[], minLineCount: number) {
  const viewport = boxes.find(hasTestId('prompt-instruction'));
  const first = boxes.find((box) => box.text && findAncestor(box, (other) => other === viewport));
  if (!viewport || !first?.text) return ['no instruction'];
  const minHeight = min(first.height, minLineCount * first.text.lineHeight);
  return viewport.height < minHeight - TOLERANCE ? [`hidden instruction: ${getName(first)}`] : [];
}

/** Describes each way in which the live screen in `boxes` is unusable. */
export function findFaults(boxes: Box[], safeArea: Rect, hasBanner: boolean): string[] {
  return [
    ...findOverflows(boxes, safeArea),
    ...findOverlaps(boxes),
    ...findSmallTargets(boxes, hasBanner),
    ...findTruncatedTexts(boxes),
    ...findCutRows(boxes),
    ...findHiddenInstruction(boxes, hasBanner ? 1 : 2),
  ];
}

/** True if the element with `testID` can be read without scrolling. */
export function isInView(boxes: Box[], testID: string): boolean {
  const box = boxes.find(hasTestId(testID))!;
  return isInside(box, findAncestor(box, isScrollView) ?? box);
}
