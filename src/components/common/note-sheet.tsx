import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, LinkButton } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { SheetTextInput } from '@/components/ui/sheet-text-input';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { countCharacters } from '@/lib/text';
import { MAX_NOTE_LENGTH } from '@/models/session';
import { t } from '@/translations';

const inputStyle = tva({
  base: 'h-[72px] border-line',
  variants: { isTall: { true: 'h-32' }, isTooLong: { true: 'border-red' } },
});
const statusStyle = tva({
  base: 'text-xs text-muted',
  variants: { isTooLong: { true: 'font-semibold text-red' } },
});

interface NoteSheetProps {
  title: string;
  draftKey: string;
  /** Shown while there is no draft. */
  savedText?: string;
  /** Whether saving an empty text is meaningful, as it is for removing a note. */
  allowsEmpty?: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Reads the draft inside the sheet's portal, where a late re-render cannot move the cursor. */
function NoteEditor({
  title,
  draftKey,
  savedText = '',
  allowsEmpty,
  onSave,
  onClose,
}: NoteSheetProps): ReactNode {
  const { draftsStore } = useApp();
  const { setDraft } = draftsStore.getState();
  const text = useStore(draftsStore, ({ textByKey }) => textByKey[draftKey]) ?? savedText;
  const [discardedText, setDiscardedText] = useState<string | null>(null);
  const length = countCharacters(text.trim());
  const excessCount = length - MAX_NOTE_LENGTH;
  const isTooLong = excessCount > 0;

  function handleChange(nextText: string): void {
    setDraft(draftKey, nextText === savedText ? undefined : nextText);
    setDiscardedText(null);
  }

  function handleDiscard(): void {
    setDraft(draftKey, undefined);
    setDiscardedText(text);
  }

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
        className={inputStyle({ isTall: allowsEmpty, isTooLong })}
        placeholder={t('note.placeholder')}
        value={text}
        onChangeText={handleChange}
      />
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          <Text aria-live="polite" className={statusStyle({ isTooLong })}>
            {isTooLong ? t('note.tooLong', { count: excessCount }) : t('note.privacyHint')}
          </Text>
          <Text isNumeric className={statusStyle({ isTooLong })}>
            {t('note.counter', { length, maxLength: MAX_NOTE_LENGTH })}
          </Text>
        </View>
        <TextScale limit="fixed">
          {text !== savedText && <LinkButton label={t('draft.discard')} onPress={handleDiscard} />}
          {discardedText !== null && (
            <LinkButton label={t('draft.restore')} onPress={() => handleChange(discardedText)} />
          )}
        </TextScale>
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
