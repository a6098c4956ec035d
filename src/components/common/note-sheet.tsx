import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { SheetTextInput } from '@/components/ui/sheet-text-input';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { countCharacters } from '@/lib/text';
import { MAX_NOTE_LENGTH } from '@/models/session';

interface NoteSheetProps {
  title: string;
  draftKey: string;
  initialText?: string;
  /** Whether saving an empty text is meaningful, as it is for removing a note. */
  allowsEmpty?: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Reads the draft inside the sheet's portal, where a late re-render cannot move the cursor. */
function NoteEditor({
  title,
  draftKey,
  initialText = '',
  allowsEmpty,
  onSave,
  onClose,
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { draftsStore } = useApp();
  const { setDraft } = draftsStore.getState();
  const text = useStore(draftsStore, ({ textByKey }) => textByKey[draftKey]) ?? initialText;
  const length = countCharacters(text.trim());
  const excessCount = length - MAX_NOTE_LENGTH;
  const isTooLong = excessCount > 0;
  const statusColor = isTooLong ? 'font-semibold text-red' : 'text-muted';

  function handleSave(): void {
    onSave(text.trim());
    setDraft(draftKey, undefined);
    onClose();
  }

  return (
    <View className="gap-2">
      <SheetHeader title={title} onClose={onClose}>
        <Button
          label={t('common.save')}
          variant="primary"
          sizeClassName="h-11 px-5"
          disabled={isTooLong || (length === 0 && !allowsEmpty)}
          onPress={handleSave}
        />
      </SheetHeader>
      <SheetTextInput
        aria-label={t('note.label')}
        autoFocus
        multiline
        className={`${allowsEmpty ? 'h-32' : 'h-[72px]'} ${isTooLong ? 'border-red' : 'border-line'}`}
        placeholder={t('note.placeholder')}
        value={text}
        onChangeText={(nextText) => setDraft(draftKey, nextText)}
      />
      <View className="flex-row gap-3">
        <Text aria-live="polite" className={`flex-1 text-xs ${statusColor}`}>
          {isTooLong ? t('note.tooLong', { count: excessCount }) : t('note.privacyHint')}
        </Text>
        <Text isNumeric className={`text-xs ${statusColor}`}>
          {t('note.counter', { length, maxLength: MAX_NOTE_LENGTH })}
        </Text>
      </View>
    </View>
  );
}

export function NoteSheet(props: NoteSheetProps): ReactNode {
  return (
    <Sheet label={props.title} onClose={props.onClose}>
      <NoteEditor {...props} />
    </Sheet>
  );
}
