import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { NumberSheet } from '@/components/common/number-sheet';
import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { useApp } from '@/hooks/use-app';
import { useSessionActions } from '@/hooks/use-session';
import { type EventOption, getEventOptions } from '@/lib/rules/events';
import type { SessionState } from '@/lib/session/state';
import { joinSentences } from '@/lib/text';

import { AgoPicker, EventPicker } from './event-picker';

interface EventSheetProps {
  state: SessionState;
  /** Limits the sheet to one group, as the "Other drug" button does. */
  group?: EventOption['group'];
  /** Opens on this option's keypad, as the "EtCO2" button does. */
  optionId?: string;
  onClose: () => void;
}

export function EventSheet({ state, group, optionId, onClose }: EventSheetProps): ReactNode {
  const { t } = useTranslation();
  const { content } = useApp();
  const { dispatch } = useSessionActions();
  const [agoSec, setAgoSec] = useState(0);
  const options = getEventOptions(content, state);
  const [pendingOption, setPendingOption] = useState(
    options.find(({ id }) => id === optionId) ?? null,
  );
  const [isStartRefused, setStartRefused] = useState(false);
  const { phase } = state.episode;
  const title = t(group ? 'events.otherDrugTitle' : 'events.title');

  function logOption(option: EventOption, value?: number): void {
    dispatch({ type: 'log_event', optionId: option.id, agoSec, value });
    onClose();
  }

  function handleSelect(option: EventOption): void {
    if (option.needsConfirmation || option.valueRange) setPendingOption(option);
    else logOption(option);
  }

  function handleMoveStart(): void {
    if (dispatch({ type: 'move_onset', agoSec }) === 'applied') onClose();
    else setStartRefused(true);
  }

  if (pendingOption?.valueRange) {
    return (
      <NumberSheet
        title={pendingOption.label}
        range={pendingOption.valueRange}
        submitLabel={t('events.log')}
        onSubmit={(value) => logOption(pendingOption, value)}
        onClose={optionId ? onClose : () => setPendingOption(null)}
      />
    );
  }
  if (pendingOption) {
    return (
      <ConfirmSheet
        icon={HeartPulse}
        variant="due"
        title={t('events.pulseTitle')}
        description={t('events.pulseDescription', {
          event: joinSentences(pendingOption.label, pendingOption.caption),
        })}
        confirmLabel={t('events.pulseConfirm')}
        onConfirm={() => logOption(pendingOption)}
        onCancel={() => setPendingOption(null)}
      />
    );
  }
  return (
    <Sheet hasStickyHeader label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose}>
        {!group && (phase === 'arrest' || phase === 'reaction') && (
          <Button
            label={t(`events.began.${phase}`)}
            icon={RotateCcwClock}
            sizeClassName="h-11 px-2.5"
            labelClassName="text-sm"
            onPress={handleMoveStart}
          />
        )}
      </SheetHeader>
      {isStartRefused && <Banner text={t('events.startRefused')} />}
      <AgoPicker agoSec={agoSec} onChange={setAgoSec} />
      <EventPicker
        options={options.filter((option) => !group || option.group === group)}
        protocolId={state.protocolId}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
