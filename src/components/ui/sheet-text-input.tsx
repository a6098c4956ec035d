import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** A text field that keeps its sheet above the keyboard, by registering itself as the focus target. */
export function SheetTextInput({ className = '', ...props }: TextInputProps): ReactNode {
  const { animatedKeyboardState } = useBottomSheetInternal();
  const setTarget = (target: number | undefined): void =>
    animatedKeyboardState.set((state) => ({ ...state, target }));
  return (
    <TextInput
      className={`rounded-xl border bg-page px-3 py-2.5 font-medium text-base text-ink placeholder:text-muted ${className}`}
      textAlignVertical="top"
      maxFontSizeMultiplier={2}
      onFocus={({ nativeEvent }) => setTarget(nativeEvent.target)}
      onBlur={() => setTarget(undefined)}
      {...props}
    />
  );
}
