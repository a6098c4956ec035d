import { type CaseContext, createCaseContext } from '@/lib/practice/case-context';

import { useApp } from './use-app';
import { useSessionValue } from './use-session';

/** As `useSessionValue`, and also null if the session plays no case. */
export function useCase<Value>(rule: (context: CaseContext) => Value): Value | null {
  const { content } = useApp();
  return useSessionValue((record, nowMs) => {
    const context = createCaseContext(record, content, nowMs);
    return context && rule(context);
  });
}
