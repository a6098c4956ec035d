import { TextInput } from 'react-native';

/** Supplies what `BottomSheetTextInput` calls and react-native-web lacks. */
export function installBrowserPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // The library's web `findNodeHandle` warns about any node that lacks this method.
  Object.assign(HTMLElement.prototype, {
    getScrollableNode(this: HTMLElement): HTMLElement {
      return this;
    },
  });
}
