import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text, TextScale } from '../text';

function renderText(className: string, fontScale: number) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  render(
    <TextScale limit="row">
      <Text className={className}>Epinephrine</Text>
    </TextScale>,
  );
  return screen.getByText('Epinephrine');
}

test.each([
  ['', 24, 33],
  ['text-sm text-muted', 21, 27],
  ['text-sm leading-4', 21, 24],
  ['text-[18px] leading-[22px]', 27, 33],
])(
  'at 200%% with a limit of 150%%, "%s" is %s on lines of %s',
  (className, fontSize, lineHeight) => {
    expect(renderText(className, 2)).toHaveStyle({ fontSize, lineHeight });
  },
);

test('the platform does not scale the text a second time', () => {
  expect(renderText('', 2)).toHaveProp('allowFontScaling', false);
});
