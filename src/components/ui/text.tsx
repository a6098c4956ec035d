import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { createContext, type ReactNode, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { parseFontMetrics, scaleFontMetrics } from '@/theme/font-metrics';

/** The largest factor by which the system's text size enlarges each kind of text. */
const MAX_SCALES = {
  /** Paragraphs that scroll. */
  reading: 2,
  /** List rows that share their width with a control. */
  row: 1.5,
  /** Regions that cannot scroll. */
  fixed: 1.15,
  /** Labels that already fill a control of fixed size. */
  none: 1,
};
const NUMERIC_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

const ScaleContext = createContext(1);
const textStyle = tva({ base: 'font-medium text-base text-ink' });

/** The system's text size, within the limit of the nearest `TextScale`. */
export function useTextScale(): number {
  return useContext(ScaleContext);
}

interface TextProps extends Omit<NativeTextProps, 'style'> {
  /** Tabular numerals, so that a clock does not shift as it counts. */
  isNumeric?: boolean;
  /** Replaces the system's text size, for text that is fitted to its container. */
  scale?: number;
}

function Announcement({ text }: { text: string }): null {
  useAnnouncement(text);
  return null;
}

/**
 * Scales the font size and the line height itself. Android applies `maxFontSizeMultiplier` to the font
 * size only, so native scaling would let the line height grow without limit.
 */
export function Text({
  className,
  isNumeric,
  scale,
  'aria-live': liveMode,
  ...props
}: TextProps): ReactNode {
  const systemScale = useTextScale();
  const factor = scale ?? systemScale;
  const mergedClassName = textStyle({ class: className });
  const metrics = factor === 1 ? null : scaleFontMetrics(parseFontMetrics(mergedClassName), factor);
  const style = metrics || isNumeric ? { ...metrics, ...(isNumeric && NUMERIC_STYLE) } : undefined;
  const text = (
    <NativeText allowFontScaling={false} className={mergedClassName} style={style} {...props} />
  );
  if (liveMode === undefined || liveMode === 'off') return text;
  return (
    <>
      {text}
      <Announcement text={props['aria-label'] ?? String(props.children)} />
    </>
  );
}

interface TextScaleProps {
  limit: keyof typeof MAX_SCALES;
  children: ReactNode;
}

/** A system text size under 100% is ignored, since the smallest type is already at its minimum. */
export function TextScale({ limit, children }: TextScaleProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const scale = Math.max(1, Math.min(fontScale, MAX_SCALES[limit]));
  return <ScaleContext value={scale}>{children}</ScaleContext>;
}
