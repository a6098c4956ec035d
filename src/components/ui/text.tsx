import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { createContext, type ReactNode, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

/** How far the system's text size can enlarge text, by the room that it has. */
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

const MaxScaleContext = createContext(MAX_SCALES.reading);
const textStyle = tva({ base: 'font-medium text-base text-ink' });

interface TextProps extends Omit<NativeTextProps, 'style'> {
  /** Tabular numerals, so that a clock does not shift as it counts. */
  isNumeric?: boolean;
}

export function Text({ className, isNumeric, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      className={textStyle({ class: className })}
      style={isNumeric ? NUMERIC_STYLE : undefined}
      maxFontSizeMultiplier={useContext(MaxScaleContext)}
      {...props}
    />
  );
}

interface TextScaleProps {
  limit: keyof typeof MAX_SCALES;
  children: ReactNode;
}

export function TextScale({ limit, children }: TextScaleProps): ReactNode {
  return <MaxScaleContext value={MAX_SCALES[limit]}>{children}</MaxScaleContext>;
}
