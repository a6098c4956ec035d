/** @jest-environment <rootDir>/test/layout/environment.js */
import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import type { CaseMessage } from '@/lib/practice/case-view';
import { getBundledCases } from '@/lib/practice/load-cases';
import type { MistakeKind } from '@/lib/practice/mistakes';
import { en } from '@/translations/en';

import { CASE_STATES } from '../../e2e/support/practice-states';
import { DEVICES } from '../support/devices';
import { findFaultsOnDevices } from './check-devices';
import { layOutScreen, renderLiveScreen, setDevice } from './render-live-screen';

const MIN_READABLE_STRIP_HEIGHT = 36;
const MESSAGE_SAMPLE_COUNT = 4;
const devices = Object.values(DEVICES).filter(({ platform }) => platform === Platform.OS);

const findBox = (testID: string) =>
  layOutScreen('android').find(({ element }) => element.props.testID === testID);

function mapDevices<Value>(read: () => Value) {
  return devices.map((device) => {
    act(() => setDevice(device));
    return read();
  });
}

/** A strip or feedback may take the instruction's room. */
const listFaults = (faults: Record<string, string>) =>
  Object.entries(faults).filter(([fault]) => !fault.endsWith('no instruction'));

test.each(['pvt', 'misread', 'shock-drug-due', 'reaction'] as const)(
  '%s fits every device',
  async (name) => {
    const app = await renderLiveScreen(CASE_STATES[name]);

    expect(listFaults(findFaultsOnDevices(app))).toEqual([]);
  },
);

test.each(['coarse-vf', 'pvt', 'pulse', 'misread'] as const)(
  '%s shows its strip and its message on every device',
  async (name) => {
    await renderLiveScreen(CASE_STATES[name]);

    expect(mapDevices(() => findBox('case-message'))).not.toContain(undefined);
    expect(Math.min(...mapDevices(() => findBox('rhythm-strip')!.height))).toBeGreaterThanOrEqual(
      MIN_READABLE_STRIP_HEIGHT,
    );
  },
);

test('a case moves no button, timer or headline', async () => {
  const getPositions = () =>
    layOutScreen('android')
      .filter(({ text }) =>
        /^(Charge, clear, shock|Shock delivered|ROSC|End code|1:5\d)$/.test(text?.content ?? ''),
      )
      .map(({ x, y }) => [x, y]);
  await renderLiveScreen({ ...CASE_STATES.misread, caseId: undefined });
  const expected = mapDevices(getPositions);

  await renderLiveScreen(CASE_STATES.misread);

  expect(expected[0]).toHaveLength(5);
  expect(mapDevices(getPositions)).toEqual(expected);
});

describe('the longest messages', () => {
  const selectLongest = <Item>(items: Item[], getText: (item: Item) => string) =>
    [...items]
      .sort((left, right) => getText(right).length - getText(left).length)
      .slice(0, MESSAGE_SAMPLE_COUNT);
  const findings = getBundledCases().flatMap(({ practiceCase }) => [
    ...practiceCase!.stages.flatMap((stage) => [stage.checkFinding, ...stage.findings]),
    ...Object.values(practiceCase!.responses),
  ]);
  const { mistake, remedy } = en.practice;
  const kinds = Object.keys(mistake) as MistakeKind[];
  const messages: CaseMessage[] = [
    ...selectLongest(findings, (text) => text).map((text) => ({ type: 'finding' as const, text })),
    ...selectLongest(kinds, (kind) => mistake[kind] + remedy[kind]).map((kind) => ({
      type: 'feedback' as const,
      mistake: { kind, drug: 'Epinephrine' },
    })),
  ];

  test.each(messages)('%j fits its line on every device', async (message) => {
    const getCaseMessage = jest
      .spyOn(jest.requireActual('@/lib/practice/case-view'), 'getCaseMessage')
      .mockReturnValue(message);
    await renderLiveScreen(CASE_STATES.finding);

    const overflows = mapDevices(() => {
      const { height, parent } = findBox('case-message')!;
      return Math.max(0, height - parent!.height);
    });
    getCaseMessage.mockRestore();

    expect(overflows).toEqual(devices.map(() => 0));
  });
});
