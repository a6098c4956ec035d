import { useDeferredValue } from 'react';

/** True in a component's first render. React then renders it again, and yields to touches meanwhile. */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
