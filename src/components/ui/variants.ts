import type { ColorToken } from '@/theme';

/** Class names are written out in full, because Tailwind finds them by scanning the source. */
interface VariantStyle {
  fill: string;
  text: string;
  color: ColorToken;
}

export const TINTS = {
  neutral: { fill: 'bg-well', text: 'text-body', color: 'body' },
  red: { fill: 'bg-red-tint', text: 'text-red', color: 'red' },
  amber: { fill: 'bg-amber-tint', text: 'text-amber', color: 'amber' },
  green: { fill: 'bg-green-tint', text: 'text-green', color: 'green' },
  blue: { fill: 'bg-blue-tint', text: 'text-blue', color: 'blue' },
} satisfies Record<string, VariantStyle>;

export const BUTTON_VARIANTS = {
  neutral: { fill: 'border-line bg-card', text: 'text-ink', color: 'ink' },
  primary: { fill: 'border-primary bg-primary', text: 'text-on-primary', color: 'on-primary' },
  danger: { fill: 'border-danger bg-danger', text: 'text-on-danger', color: 'on-danger' },
  due: { fill: 'border-due bg-due', text: 'text-on-due', color: 'on-due' },
  green: { fill: 'border-green/40 bg-green-tint', text: 'text-green', color: 'green' },
  disabled: { fill: 'border-well bg-well', text: 'text-muted', color: 'muted' },
} satisfies Record<string, VariantStyle>;

export type Tint = keyof typeof TINTS;
export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
