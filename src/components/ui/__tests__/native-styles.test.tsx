import { vars } from 'nativewind';
import { render, screen } from 'nativewind/test';
import { View } from 'react-native';

import { getColorVariables } from '@/theme';
import palette from '@/theme/palette.json';

import tailwindConfig from '../../../../tailwind.config';
import { Button } from '../button';

// A phone resolves class names with NativeWind's own runtime, which the browser never uses.
function renderButton(colors: typeof palette.light) {
  return render(
    <View style={vars(getColorVariables(colors))}>
      <Button label="Shock delivered" variant="danger" onPress={jest.fn()} />
    </View>,
    {
      config: {
        ...tailwindConfig,
        safelist: ['bg-danger', 'font-bold', 'font-medium', 'text-base', 'text-lg'],
      },
    },
  );
}

test('a color class resolves to the light palette', async () => {
  await renderButton(palette.light);
  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: 'rgba(220, 38, 38, 1)' });
});

test('a color class resolves to the dark palette', async () => {
  await renderButton(palette.dark);
  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: 'rgba(248, 113, 113, 1)' });
});

test('a weight class selects the bundled font', async () => {
  await renderButton(palette.light);
  expect(screen.getByText('Shock delivered')).toHaveStyle({
    fontFamily: 'Inter_700Bold',
    fontSize: 17,
  });
});
