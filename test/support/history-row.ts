import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { getAccessibleName } from './interactions';
import { advanceTimers } from './launch-app';

type Element = ReturnType<typeof screen.getByRole>;

// A swiped row stays open only if it has a width, and Jest has no layout.
jest
  .spyOn(
    jest.requireActual('react-native-reanimated/lib/module/platformFunctions/measure'),
    'measure',
  )
  .mockReturnValue({ pageX: 0 });

function getCellTop({ props, parent }: Element): number {
  return StyleSheet.flatten(props.style)?.top ?? getCellTop(parent!);
}

/** From the top of the screen. The list recycles its cells, so the tree has another order. */
export function getHistoryRowNames() {
  return within(screen.getByTestId('history-list'))
    .getAllByRole('button')
    .sort((left, right) => getCellTop(left) - getCellTop(right))
    .map(getAccessibleName);
}

/** Swipes the only row to the left. */
export async function swipeHistoryRow() {
  const detector = screen.UNSAFE_root.find(
    ({ props }) => props.gesture?.handlerName === 'PanGestureHandler',
  );
  const [row] = detector.findAll(({ props }) => props.onLayout);
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 200 } } });
  act(() =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -120 },
      { state: State.END, translationX: -120 },
    ]),
  );
  await advanceTimers(1000);
}
