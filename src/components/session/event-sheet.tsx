import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { SheetHeader } from '@/components/ui/sheet';
import { useApp } from '@/hooks/use-app';
import { useActiveRecord, useSessionActions } from '@/hooks/use-session';
import type { EventOption } from '@/lib/rules/events';
import type { Command } from '@/lib/session/commands';
import type { SessionState } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';
import { t } from '@/translations';

import { AgoPicker } from './ago-picker';
import { EventFlow } from './event-flow';

interface EventSheetProps {
  state: SessionState;
  /** Limits the sheet to one group, as the "Other drug" button does. Its drugs include infusions. */
  group?: EventOption['group'];
  /** Opens on this option's form, as the "EtCO2" and "Vitals" buttons do. */
  optionId?: string;
  onClose: () => void;
}

/** "Log event" in the active session. */
export function EventSheet({ state, group, optionId, onClose }: EventSheetProps): ReactNode {
  // It reads the time as it renders, which the compiler would cache.
  'use no memo';
  const { sessionStore } = useApp();
  const record = useActiveRecord();
  const { dispatch } = useSessionActions();
  const [agoSec, setAgoSec] = useState(0);
  const [isStartRefused, setStartRefused] = useState(false);
  if (!record) return null;
  const { phase } = state.episode;
  const groupTitle = t(group === 'infusion' ? 'events.group.infusion' : 'events.otherDrugTitle');
  const title = group ? groupTitle : t('events.title');

  function handleLog(command: Command): void {
    dispatch(command);
    onClose();
  }

  function handleMoveStart(): void {
    if (dispatch({ type: 'move_onset', agoSec }) === 'applied') onClose();
    else setStartRefused(true);
  }

  const header = (
    <View className="gap-1.5 bg-card pb-1">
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
      <AgoPicker agoSec={agoSec} onChange={setAgoSec} />
      {isStartRefused && <Banner text={t('events.startRefused')} />}
    </View>
  );
  return (
    <EventFlow
      record={record}
      atMs={addSeconds(sessionStore.getState().nowMs, -agoSec)}
      time={{ agoSec }}
      title={title}
      header={header}
      groups={group === 'other_drug' ? [group, 'infusion'] : group && [group]}
      optionId={optionId}
      onLog={handleLog}
      onClose={onClose}
    />
  );
}
