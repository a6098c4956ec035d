import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NoteSheet } from '@/components/common/note-sheet';
import { LinkButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { getEntryDraftKey, getNoteDraftKey } from '@/stores/drafts/store';
import { t } from '@/translations';

const labelStyle = tva({
  base: 'text-xs text-muted',
  variants: { hasUnsavedText: { true: 'font-semibold text-amber' } },
});
const noteStyle = tva({ base: 'text-sm', variants: { isEmpty: { true: 'text-muted' } } });

interface NoteCardProps {
  sessionId: string;
  note: string;
  onSave: (note: string) => void;
}

export function NoteCard({ sessionId, note, onSave }: NoteCardProps): ReactNode {
  const { draftsStore } = useApp();
  const [isEditing, setEditing] = useState(false);
  const entryKey = getEntryDraftKey(sessionId);
  const noteKey = getNoteDraftKey(sessionId);
  const entryDraft = useStore(draftsStore, ({ textByKey }) => textByKey[entryKey]);
  const noteDraft = useStore(draftsStore, ({ textByKey }) => textByKey[noteKey]);
  const editedText = [noteDraft ?? note, entryDraft].filter(Boolean).join('\n');
  const hasUnsavedText = editedText.trim() !== note;

  function handleEdit(): void {
    // "Add note" is unavailable after the end, so its draft moves to the session's note.
    if (entryDraft) {
      const { setDraft } = draftsStore.getState();
      setDraft(noteKey, editedText);
      setDraft(entryKey, undefined);
    }
    setEditing(true);
  }

  return (
    <Card className="flex-row items-start gap-3 px-3.5 py-1.5">
      <View className="flex-1 py-1">
        <Text className={labelStyle({ hasUnsavedText })}>
          {t(hasUnsavedText ? 'note.unsaved' : 'note.label')}
        </Text>
        <Text numberOfLines={8} className={noteStyle({ isEmpty: note === '' })}>
          {note || t('note.empty')}
        </Text>
      </View>
      <LinkButton label={t('note.edit')} onPress={handleEdit} />
      {isEditing && (
        <NoteSheet
          title={t('note.edit')}
          draftKey={noteKey}
          savedText={note}
          allowsEmpty
          onSave={onSave}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
