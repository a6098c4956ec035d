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
  // Scrolling to a field of a sheet that is still off screen leaves its background unpainted in Chromium.
  Object.assign(HTMLTextAreaElement.prototype, {
    focus(this: HTMLElement): void {
      HTMLElement.prototype.focus.call(this, { preventScroll: true });
    },
  });
}
