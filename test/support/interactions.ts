import { act, fireEvent, isHiddenFromAccessibility, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { advanceTimers, getServices } from './launch-app';

const DOUBLE_TAP_INTERVAL_MS = 150;

type Element = ReturnType<typeof screen.getByRole>;
type Name = string | RegExp;

let touch = { pageX: 0, pageY: 0, timeStamp: 0 };

function joinText(node: Element | string, separator: string): string {
  if (typeof node === 'string') return node.replace(/\u00A0/g, ' ').replace(/\u2060/g, '');
  return node.children.map((child) => joinText(child, separator)).join(separator);
}

/** The text of `testID`, without the characters that keep a dose on one line. */
export function getText(testID: string) {
  return joinText(screen.getByTestId(testID), '');
}

export function getAccessibleName(element: Element): string {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return label ?? joinText(element, ' ').replace(/ +/g, ' ').trim();
}

export function getButtonNames(role = 'button') {
  return screen.queryAllByRole(role).map(getAccessibleName);
}

/**
 * A string matches the first words of the accessible name. Testing Library's `name` option is not
 * used, since it also matches any nested text, such as a line of the mini-log.
 */
export function queryButton(name: Name, role = 'button') {
  const hasName = (element: Element) => {
    const actual = getAccessibleName(element);
    if (name instanceof RegExp) return name.test(actual);
    return actual.startsWith(name) && !/\w/.test(actual.charAt(name.length));
  };
  // The check for a hidden ancestor is the slow one, so it comes last.
  const matches = screen
    .queryAllByRole(role, { includeHiddenElements: true })
    .filter((element) => hasName(element) && !isHiddenFromAccessibility(element));
  if (matches.length > 1)
    throw new Error(`${matches.length} matches for role=${role} name=${name}`);
  return matches[0] ?? null;
}

export function getButton(name: Name, role = 'button') {
  const element = queryButton(name, role);
  if (element) return element;
  throw new Error(`No match for role=${role} name=${name} in: ${getButtonNames(role).join(' | ')}`);
}

function firePress(element: Element) {
  const { timeStamp, ...nativeEvent } = touch;
  fireEvent.press(element, { nativeEvent, timeStamp });
}

function moveToNewPoint() {
  touch = { ...touch, pageY: touch.pageY + 100 };
}

function advanceTouchTime(durationMs: number) {
  touch = { ...touch, timeStamp: touch.timeStamp + durationMs };
  getServices().clock.advanceTime(durationMs);
}

/** Touches a point away from the previous touch. No time passes. */
export async function press(name: Name, role = 'button') {
  moveToNewPoint();
  firePress(getButton(name, role));
  await advanceTimers();
}

export async function pressEach(...names: Name[]) {
  for (const name of names) await press(name);
}

/** Touches the previous point again, on whichever control `name` is. */
export async function pressSamePoint(name: Name, delayMs = DOUBLE_TAP_INTERVAL_MS) {
  advanceTouchTime(delayMs);
  firePress(getButton(name));
  await advanceTimers();
}

/** Delivers both touches before React renders, as happens when the JS thread is busy. */
export async function doubleTap(name: Name, role = 'button') {
  const element = getButton(name, role);
  moveToNewPoint();
  act(() => {
    firePress(element);
    advanceTouchTime(DOUBLE_TAP_INTERVAL_MS);
    firePress(element);
  });
  await advanceTimers();
}

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function openTab(name: 'Run' | 'History' | 'Settings') {
  return press(name, TAB_ROLE);
}

export function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

export async function addNote(text: string) {
  await press('Add note');
  typeNote(text);
  await press('Save');
}

export function endCode(outcome: string) {
  return pressEach('End code', outcome);
}

/** Presses "Copy to clipboard", and returns what was copied. */
export async function copyLog() {
  await press('Copy to clipboard');
  return getServices().clipboard.text;
}

/** Opens the corrections of the log row whose text starts with `textStart`. */
export function pressEntry(textStart: string) {
  return press(new RegExp(`^[\\d:]{8} \\+[\\d:]+ ${textStart}`));
}

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeVisible();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryByText(text)).toBeNull();
}
