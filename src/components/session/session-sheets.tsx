import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteSheet } from '@/components/common/note-sheet';
import { OutcomeSheet } from '@/components/common/outcome';
import { useActiveRecord, useSessionActions } from '@/hooks/use-session';
import { getOutcomeChoices } from '@/lib/session/corrections';
import { getEntryDraftKey } from '@/stores/drafts/store';

import { CausesSheet } from './causes-sheet';
import { EventSheet } from './event-sheet';
import { MetronomeSheet } from './metronome-sheet';

export type SessionSheetName = 'note' | 'event' | 'causes' | 'metronome' | 'end';

interface SessionSheetProps {
  name: SessionSheetName;
  onClose: () => void;
}

export function SessionSheet({ name, onClose }: SessionSheetProps): ReactNode {
  const { t } = useTranslation();
  const record = useActiveRecord();
  const { addNote, endSession } = useSessionActions();
  if (!record) return null;

  switch (name) {
    case 'note':
      return (
        <NoteSheet
          title={t('session.addNote')}
          draftKey={getEntryDraftKey(record.id)}
          onSave={addNote}
          onClose={onClose}
        />
      );
    case 'event':
      return <EventSheet state={record.state} onClose={onClose} />;
    case 'causes':
      return <CausesSheet onClose={onClose} />;
    case 'metronome':
      return <MetronomeSheet onClose={onClose} />;
    case 'end':
      return (
        <OutcomeSheet
          title={t('outcome.endTitle')}
          outcomes={getOutcomeChoices(record.state)}
          onSelect={endSession}
          onClose={onClose}
        />
      );
  }
}
