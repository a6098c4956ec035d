import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NoteSheet } from '@/components/common/note-sheet';
import { LinkButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { getEntryDraftKey, getNoteDraftKey } from '@/stores/drafts/store';

interface NoteCardProps {
  sessionId: string;
  note: string;
  onSave: (note: string) => void;
}

export function NoteCard({ sessionId, note, onSave }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { draftsStore } = useApp();
  const [isEditing, setEditing] = useState(false);
  // Text left in "Add note" when the code ended is offered here, so that it is not lost.
  const entryDraft = useStore(
    draftsStore,
    ({ textByKey }) => textByKey[getEntryDraftKey(sessionId)],
  );
  const noteDraft = useStore(draftsStore, ({ textByKey }) => textByKey[getNoteDraftKey(sessionId)]);
  const initialText = [note, entryDraft].filter(Boolean).join('\n');
  const hasUnsavedText = (noteDraft ?? initialText).trim() !== note;

  function handleSave(text: string): void {
    onSave(text);
    draftsStore.getState().setDraft(getEntryDraftKey(sessionId), undefined);
  }

  return (
    <Card className="flex-row items-start gap-3 px-3.5 py-1.5">
      <View className="flex-1 py-1">
        <Text className={`text-xs ${hasUnsavedText ? 'font-semibold text-amber' : 'text-muted'}`}>
          {t(hasUnsavedText ? 'note.unsaved' : 'note.label')}
        </Text>
        <Text numberOfLines={8} className={`text-sm ${note ? '' : 'text-muted'}`}>
          {note || t('note.empty')}
        </Text>
      </View>
      <LinkButton label={t('note.edit')} onPress={() => setEditing(true)} />
      {isEditing && (
        <NoteSheet
          title={t('note.edit')}
          draftKey={getNoteDraftKey(sessionId)}
          initialText={initialText}
          allowsEmpty
          onSave={handleSave}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
