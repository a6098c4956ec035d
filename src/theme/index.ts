import { useColorScheme } from 'react-native';

import palette from './palette.json';

export type ColorToken = keyof typeof palette.light;
export type Colors = Record<ColorToken, string>;

/** For props that take a color value. Styles use the class names, such as `bg-card`. */
export function useColors(): Colors {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}

/** The variables behind the color classes in tailwind.config.js. */
export function getColorVariables(colors: Colors): Record<string, string> {
  const toChannels = (hex: string): string =>
    [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');
  return Object.fromEntries(
    Object.entries(colors).map(([token, hex]) => [`--color-${token}`, toChannels(hex)]),
  );
}
