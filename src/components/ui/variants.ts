import { tva } from '@gluestack-ui/utils/nativewind-utils';

import type { ColorToken } from '@/theme';

export type Tint = 'neutral' | 'red' | 'amber' | 'green' | 'blue';

/** Text on a tinted background. */
export const tintStyle = tva({
  slots: { fill: '', text: '' },
  variants: {
    tint: {
      neutral: { fill: 'bg-well', text: 'text-body' },
      red: { fill: 'bg-red-tint', text: 'text-red' },
      amber: { fill: 'bg-amber-tint', text: 'text-amber' },
      green: { fill: 'bg-green-tint', text: 'text-green' },
      blue: { fill: 'bg-blue-tint', text: 'text-blue' },
    },
  },
});

/** The text color of `tint`, for an icon. */
export function getTintColor(tint: Tint): ColorToken {
  return tint === 'neutral' ? 'body' : tint;
}
