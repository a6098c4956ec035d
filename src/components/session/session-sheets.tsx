import type { ReactNode } from 'react';

import { NoteSheet } from '@/components/common/note-sheet';
import { useActiveRecord, useSessionActions } from '@/hooks/use-session';
import type { SheetButton } from '@/models/action';
import { getEntryDraftKey } from '@/stores/drafts/store';
import { t } from '@/translations';

import { CausesSheet } from './causes-sheet';
import { EndSheet } from './end-sheet';
import { EventSheet } from './event-sheet';
import { MetronomeSheet } from './metronome-sheet';
import { RecapSheet } from './recap-sheet';
import { TargetsSheet } from './targets-sheet';

export type SessionSheetName =
  SheetButton['id'] | 'situations' | 'note' | 'event' | 'metronome' | 'recap' | 'end';

interface SessionSheetProps {
  name: SessionSheetName;
  onClose: () => void;
}

export function SessionSheet({ name, onClose }: SessionSheetProps): ReactNode {
  const record = useActiveRecord();
  const { dispatch } = useSessionActions();
  if (!record) return null;

  switch (name) {
    case 'note':
      return (
        <NoteSheet
          title={t('session.addNote')}
          draftKey={getEntryDraftKey(record.id)}
          onSave={(text) => dispatch({ type: 'add_note', text })}
          onClose={onClose}
        />
      );
    case 'event':
      return <EventSheet state={record.state} onClose={onClose} />;
    case 'other_drug':
      return <EventSheet state={record.state} group="other_drug" onClose={onClose} />;
    case 'pressor':
      return <EventSheet state={record.state} group="infusion" onClose={onClose} />;
    case 'targets':
      return <TargetsSheet onClose={onClose} />;
    case 'vitals':
    case 'etco2':
      return <EventSheet state={record.state} optionId={name} onClose={onClose} />;
    case 'recap':
      return <RecapSheet onClose={onClose} />;
    case 'causes':
    case 'situations':
      return <CausesSheet initialTab={name} onClose={onClose} />;
    case 'metronome':
      return <MetronomeSheet onClose={onClose} />;
    case 'end':
      return <EndSheet title={t('outcome.endTitle')} onEnd={dispatch} onClose={onClose} />;
  }
}
