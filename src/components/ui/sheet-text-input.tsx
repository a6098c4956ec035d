import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { useColors } from '@/theme';
import { parseFontMetrics, scaleFontMetrics } from '@/theme/font-metrics';

import { useTextScale } from './text';

const StyledInput = cssInterop(BottomSheetTextInput, { className: 'style' });
const inputStyle = tva({
  base: 'rounded-xl border bg-page px-3 py-2.5 font-medium text-base text-ink',
});

/** A text field that keeps its sheet above the keyboard. It scales its font as `Text` does. */
export function SheetTextInput({ className, ...props }: TextInputProps): ReactNode {
  const mergedClassName = inputStyle({ class: className });
  return (
    <StyledInput
      allowFontScaling={false}
      className={mergedClassName}
      style={scaleFontMetrics(parseFontMetrics(mergedClassName), useTextScale())}
      placeholderTextColor={useColors().muted}
      textAlignVertical="top"
      {...props}
    />
  );
}
