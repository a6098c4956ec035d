import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/common/banner';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { DoseSheet } from '@/components/common/dose-sheet';
import { NumberSheet } from '@/components/common/number-sheet';
import { VitalsSheet } from '@/components/common/vitals-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/hooks/use-app';
import { formatQuantity } from '@/lib/quantity';
import type { DoseDraft } from '@/lib/rules/dose-form';
import { getDrugRule } from '@/lib/rules/drugs';
import { type EventOption, getFormSubject, getOptionsAt, getPhaseAt } from '@/lib/rules/events';
import type { CommandOf, DoseFields, EventTime } from '@/lib/session/commands';
import type { SessionRecord } from '@/lib/session/record';
import { joinSentences } from '@/lib/text';
import { t } from '@/translations';

import { EventPicker } from './event-picker';

/** An event that awaits a confirmation, and how the question names it. */
interface UnconfirmedEvent {
  command: CommandOf<'log_event'>;
  description: string;
}

interface EventFlowProps {
  record: SessionRecord;
  /** The time for which the options are offered. */
  atMs: number;
  /** The same time, as the command takes it. */
  time: EventTime;
  title: string;
  /** Stays in view above the options, so that the chosen time does too. */
  header: ReactNode;
  /** Limits the options. */
  groups?: EventOption['group'][];
  /** Opens on this option's form, and closes with it. */
  optionId?: string;
  onLog: (command: CommandOf<'log_event' | 'log_vitals'>) => void;
  onClose: () => void;
}

/** The sheets that lead from the list of events to one command. */
export function EventFlow({
  record,
  atMs,
  time,
  title,
  header,
  groups,
  optionId,
  onLog,
  onClose,
}: EventFlowProps): ReactNode {
  const { content } = useApp();
  const [openId, setOpenId] = useState(optionId);
  const [unconfirmed, setUnconfirmed] = useState<UnconfirmedEvent | null>(null);
  const [draftsById, setDraftsById] = useState<Record<string, DoseDraft>>({});
  const options = getOptionsAt(content, record, atMs);
  const phase = getPhaseAt(record.state, atMs);
  const openOption = options.find(({ id }) => id === openId);
  const closeForm = optionId ? onClose : () => setOpenId(undefined);

  function handleSelect({ id, form, label, caption, needsConfirmation }: EventOption): void {
    const command = { type: 'log_event', optionId: id, ...time } as const;
    if (form.type !== 'none') setOpenId(id);
    else if (needsConfirmation)
      setUnconfirmed({ command, description: joinSentences(label, caption) });
    else onLog(command);
  }

  if (unconfirmed) {
    const hasPulseNow = record.state.endedAtMs === null && record.state.episode.phase !== 'arrest';
    return (
      <ConfirmSheet
        icon={HeartPulse}
        variant="due"
        title={t(hasPulseNow ? 'events.pulseTitle' : 'events.pulseTitleEarlier')}
        description={t('events.pulseDescription', { event: unconfirmed.description })}
        confirmLabel={t('events.pulseConfirm')}
        onConfirm={() => onLog(unconfirmed.command)}
        onCancel={() => setUnconfirmed(null)}
      />
    );
  }
  if (!openOption || openOption.form.type === 'none') {
    return (
      <Sheet hasStickyHeader label={title} onClose={onClose}>
        {header}
        {options.length > 0 && content.errors.events.length > 0 && (
          <Banner text={t('run.eventsFailed')} />
        )}
        <EventPicker
          options={options.filter(({ group }) => !groups || groups.includes(group))}
          phase={phase}
          onSelect={handleSelect}
        />
      </Sheet>
    );
  }

  const { id, label, form } = openOption;
  if (form.type === 'vitals') {
    return (
      <VitalsSheet
        onSubmit={(measurements) => onLog({ type: 'log_vitals', measurements, ...time })}
        onClose={closeForm}
      />
    );
  }
  if (form.type === 'number') {
    return (
      <NumberSheet
        title={label}
        range={form.range}
        submitLabel={t('events.log')}
        onSubmit={(value) => onLog({ type: 'log_event', optionId: id, value, ...time })}
        onClose={closeForm}
      />
    );
  }

  const handleDoseSubmit = (dose: DoseFields): void => {
    const command = { type: 'log_event', optionId: id, dose, ...time } as const;
    const { name, promptedDrug } = getFormSubject(content, form, dose);
    const isArrestDrug = promptedDrug && getDrugRule(promptedDrug).eventGroup === 'arrest';
    if (!isArrestDrug || phase === 'arrest') return onLog(command);
    const description = joinSentences(
      name,
      dose.quantity && formatQuantity(dose.quantity),
      dose.route,
    );
    setUnconfirmed({ command, description });
  };
  return (
    <DoseSheet
      title={label}
      submitLabel={t('events.log')}
      initialDraft={draftsById[id] ?? { amount: '', name: form.type === 'dose' ? undefined : '' }}
      getSubject={(draft) => getFormSubject(content, form, draft)}
      onChange={(draft) => setDraftsById((drafts) => ({ ...drafts, [id]: draft }))}
      onSubmit={handleDoseSubmit}
      onClose={closeForm}
    />
  );
}
