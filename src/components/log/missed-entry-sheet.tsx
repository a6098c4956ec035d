import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { EventFlow } from '@/components/session/event-flow';
import { IconButton } from '@/components/ui/button';
import { SheetHeader } from '@/components/ui/sheet';
import type { Command } from '@/lib/session/commands';
import type { SessionRecord } from '@/lib/session/record';
import { formatClockTime } from '@/lib/time';
import { t } from '@/translations';

import { TimeSheet } from './time-sheet';

interface MissedEntrySheetProps {
  record: SessionRecord;
  endedAtMs: number;
  onLog: (command: Command) => void;
  onClose: () => void;
}

/** Asks for the time first, since it decides which events apply. */
export function MissedEntrySheet({
  record,
  endedAtMs,
  onLog,
  onClose,
}: MissedEntrySheetProps): ReactNode {
  const { startedAtMs } = record.state;
  const { timeZone } = record.metadata;
  const [atMs, setAtMs] = useState(startedAtMs);
  const [isTimeChosen, setTimeChosen] = useState(false);

  function handleTimeSubmit(chosenAtMs: number): void {
    setAtMs(chosenAtMs);
    setTimeChosen(true);
  }

  if (!isTimeChosen) {
    return (
      <TimeSheet
        title={t('missedEntry.title')}
        description={t('missedEntry.when')}
        initialAtMs={atMs}
        range={{ minMs: startedAtMs, maxMs: endedAtMs }}
        timeZone={timeZone}
        submitLabel={t('missedEntry.next')}
        onSubmit={handleTimeSubmit}
        onClose={onClose}
      />
    );
  }
  const title = t('missedEntry.at', { time: formatClockTime(atMs, timeZone) });
  return (
    <EventFlow
      record={record}
      atMs={atMs}
      time={{ agoSec: 0, atMs }}
      title={title}
      header={
        <SheetHeader title={title} onClose={onClose}>
          <IconButton
            icon={Clock}
            label={t('correction.changeTime')}
            className="bg-well"
            onPress={() => setTimeChosen(false)}
          />
        </SheetHeader>
      }
      onLog={onLog}
      onClose={onClose}
    />
  );
}
