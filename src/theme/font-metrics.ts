import fontSizes from './font-sizes.json';

/** The points in one step of Tailwind's `leading-N`. */
const LEADING_UNIT = 4;
const SIZES_BY_CLASS = new Map(
  Object.entries(fontSizes).map(([name, sizes]) => [`text-${name}`, sizes]),
);

export interface FontMetrics {
  fontSize?: number;
  lineHeight?: number;
}

/** The sizes that `text-sm`, `text-[13px]`, `leading-4` and `leading-[15px]` set in `className`. */
export function parseFontMetrics(className: string): FontMetrics {
  const metrics: FontMetrics = {};
  for (const name of className.split(' ')) {
    const namedSizes = SIZES_BY_CLASS.get(name);
    const [, property, points, stepCount] =
      /^(text|leading)-(?:\[(\d+)px\]|(\d+))$/.exec(name) ?? [];
    if (namedSizes) [metrics.fontSize, metrics.lineHeight] = namedSizes;
    if (property === 'text') metrics.fontSize = Number(points);
    if (property === 'leading')
      metrics.lineHeight = points ? Number(points) : Number(stepCount) * LEADING_UNIT;
  }
  return metrics;
}

export function scaleFontMetrics(
  { fontSize, lineHeight }: FontMetrics,
  scale: number,
): FontMetrics {
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}
