import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { createContext, type ReactNode, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

const READING_TEXT_MAX_SCALE = 2;
const FIXED_TEXT_MAX_SCALE = 1.15;
const NUMERIC_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

const MaxScaleContext = createContext(READING_TEXT_MAX_SCALE);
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
  children: ReactNode;
}

/** Limits system text scaling in a region that cannot scroll. */
export function FixedTextScale({ children }: TextScaleProps): ReactNode {
  return <MaxScaleContext value={FIXED_TEXT_MAX_SCALE}>{children}</MaxScaleContext>;
}

/** Restores full scaling for a scrolling region inside a fixed one. */
export function ReadingTextScale({ children }: TextScaleProps): ReactNode {
  return <MaxScaleContext value={READING_TEXT_MAX_SCALE}>{children}</MaxScaleContext>;
}
