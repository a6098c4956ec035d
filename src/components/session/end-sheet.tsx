import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';

import { OutcomeSheet } from '@/components/common/outcome';
import { RowGroup } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/row';
import { useSessionValue } from '@/hooks/use-session';
import type { CommandOf } from '@/lib/session/commands';
import { getLastEntryEndMs, getOutcomeChoices, isSessionIdle } from '@/lib/session/lifecycle';
import { t } from '@/translations';

interface EndSheetProps {
  title: string;
  onEnd: (command: CommandOf<'end'>) => void;
  onClose: () => void;
}

/** Asks for the active session's outcome and, if it is idle, for its end time. */
export function EndSheet({ title, onEnd, onClose }: EndSheetProps): ReactNode {
  const [prefersLastEntry, setPrefersLastEntry] = useState(true);
  const session = useSessionValue((record, nowMs) => ({
    outcomes: getOutcomeChoices(record.state),
    lastEntryMs: isSessionIdle(record.state, nowMs) ? getLastEntryEndMs(record) : null,
  }));
  if (!session) return null;
  const { outcomes, lastEntryMs } = session;
  const isAtLastEntry = lastEntryMs !== null && prefersLastEntry;

  return (
    <OutcomeSheet
      title={title}
      outcomes={outcomes}
      onSelect={(outcome) => onEnd({ type: 'end', outcome, isAtLastEntry })}
      onClose={onClose}
    >
      {lastEntryMs !== null && (
        <RowGroup>
          <RadioRow
            label={t('idle.endAtLastEntry')}
            description={format(lastEntryMs, 'EEE d MMM, HH:mm')}
            isSelected={isAtLastEntry}
            onPress={() => setPrefersLastEntry(true)}
          />
          <RadioRow
            label={t('idle.endNow')}
            isSelected={!isAtLastEntry}
            onPress={() => setPrefersLastEntry(false)}
          />
        </RowGroup>
      )}
    </OutcomeSheet>
  );
}
