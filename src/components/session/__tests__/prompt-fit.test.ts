import { type DialogueRoom, getChecklistGrid, getDialogueScale } from '../prompt-fit';

const SHORT_TEXT = 'Charged? Everyone clear. Shock.';
const LONG_TEXT =
  'Hold compressions. If the rhythm is organized, feel for a pulse. Switch compressors, and name the rhythm.';
const ROOM: DialogueRoom = { width: 340, height: 160, notesHeight: 0, canFill: true };

const getFontSize = (text: string, room: Partial<DialogueRoom> = {}, systemScale = 1) =>
  18 * getDialogueScale(text, { ...ROOM, ...room }, 'regular', systemScale);

describe('the dialogue', () => {
  test('grows into free room', () => {
    expect(getFontSize(SHORT_TEXT)).toBeCloseTo(22);
  });

  test('does not grow above a table of targets', () => {
    expect(getFontSize(SHORT_TEXT, { canFill: false })).toBeCloseTo(18);
  });

  test('shrinks to fit', () => {
    expect(getFontSize(LONG_TEXT, { height: 60 })).toBeCloseTo(16);
  });

  test('shrinks to leave room for the notes that scroll with it', () => {
    expect(getFontSize(LONG_TEXT, { notesHeight: 130 })).toBeCloseTo(15);
  });

  test('follows the system text size from its base size', () => {
    expect(getFontSize(SHORT_TEXT, {}, 1.5)).toBeCloseTo(27);
  });

  test('keeps two lines in view at a large system text size', () => {
    expect(getFontSize(SHORT_TEXT, { height: 66 }, 2)).toBeCloseTo(27);
  });
});

test('a checklist row of one line is reduced only if it is lower than a touch target', () => {
  const isRowReduced = (height: number) =>
    getChecklistGrid(['Monitor'], { width: 540, height }, 'large', 1).isRowReduced;

  expect([43, 44].map(isRowReduced)).toEqual([true, false]);
});

describe('a checklist with more items than rows', () => {
  const getColumnCount = (item: string) =>
    getChecklistGrid(['Expert help', item], { width: 340, height: 50 }, 'regular', 1).columnCount;

  test('has two columns if each item fits two lines of half a row', () => {
    expect(getColumnCount('Infusion, per local protocol')).toBe(2);
  });

  test('has one column if an item needs three', () => {
    expect(getColumnCount('Confirm with waveform capnography')).toBe(1);
  });
});
