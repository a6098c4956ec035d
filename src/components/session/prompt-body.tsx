import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { TextScale, useTextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import type { ChecklistRow } from '@/lib/prompts/checklist';
import type { Prompt } from '@/lib/prompts/types';

import { Checklist, HiddenItemCount } from './checklist';
import { Dialogue } from './dialogue';
import { getChecklistGrid, MIN_INSTRUCTION_HEIGHT, type Viewport } from './prompt-fit';
import type { SessionSheetName } from './session-sheets';

/** Used until the first layout event. */
const INITIAL_AREA: Viewport = { width: 340, height: 132 };

const detailStyle = tva({
  variants: { size: { tight: 'py-px', compact: 'py-px', regular: 'py-[3px]', large: 'py-2' } },
});

/** The height of the view that takes the returned handler as `onLayout`, or 0 while it is not shown. */
function useHeight(isShown: boolean): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [isShown ? height : 0, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}

interface PromptBodyProps {
  prompt: Omit<Prompt, 'hint'>;
  /** Null in Guided mode. */
  checklist: ChecklistRow[] | null;
  /** Experienced mode's safety cue. */
  cue: ReactNode;
  detail: ReactNode;
  hint: ReactNode;
  onOpenSheet: (name: SessionSheetName) => void;
}

/**
 * The instruction, which is the only part of the screen that scrolls. Its notes are fixed below it,
 * unless that would leave it too little room; then they scroll with it. In Guided mode the notes are
 * `detail` and `hint`. In Experienced mode `cue` and `detail` lead the checklist, which is omitted if
 * they leave no room for a row.
 */
export function PromptBody({
  prompt,
  checklist,
  cue,
  detail,
  hint,
  onOpenSheet,
}: PromptBodyProps): ReactNode {
  const { size } = useLayout();
  const textScale = useTextScale();
  const { hintSheet, dialogue, targets } = prompt;
  const scrollView = useRef<ScrollView>(null);
  const [area, setArea] = useState(INITIAL_AREA);
  const [cueHeight, handleCueLayout] = useHeight(Boolean(cue));
  const [detailHeight, handleDetailLayout] = useHeight(Boolean(detail));
  const [hintHeight, handleHintLayout] = useHeight(Boolean(hint));
  const hasLead = checklist !== null && Boolean(cue || detail);
  const leadHeight = checklist ? cueHeight + detailHeight : 0;
  const notesHeight = checklist ? hintHeight : detailHeight + hintHeight;
  const areNotesFixed = area.height - notesHeight >= Math.max(MIN_INSTRUCTION_HEIGHT, leadHeight);
  const viewport = { ...area, height: area.height - (areNotesFixed ? notesHeight : 0) };
  const checklistViewport = { ...viewport, height: viewport.height - leadHeight };
  const hasChecklistRoom = !hasLead || checklistViewport.height >= MIN_INSTRUCTION_HEIGHT;
  const labels = checklist?.map(({ label }) => label);
  const grid =
    labels && hasChecklistRoom
      ? getChecklistGrid(labels, checklistViewport, size, textScale)
      : null;
  const dialogueRoom = {
    ...viewport,
    notesHeight: areNotesFixed ? 0 : notesHeight,
    canFill: targets.length === 0,
  };

  const detailNote = detail && (
    <View className={detailStyle({ size })} onLayout={handleDetailLayout}>
      {detail}
    </View>
  );
  const hintNote = hint && (
    <View className="pt-0.5" onLayout={handleHintLayout}>
      {hintSheet ? (
        <Pressable className="min-h-11 justify-end" onPress={() => onOpenSheet(hintSheet)}>
          {hint}
        </Pressable>
      ) : (
        hint
      )}
    </View>
  );

  return (
    <View
      testID="prompt-body"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report a height of 0.
        if (layout.height > 0) setArea({ width: layout.width, height: layout.height });
      }}
    >
      <View className="shrink">
        {/* The key resets the scroll offset for a new prompt. */}
        <ScrollView
          key={`${checklist === null}:${prompt.headline}`}
          testID="prompt-instruction"
          ref={scrollView}
          // These show that the text overflows: the first on Android, the second on iOS.
          persistentScrollbar
          onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
          snapToInterval={grid?.hiddenCount && !hasLead ? grid.rowHeight : undefined}
        >
          {cue && <View onLayout={handleCueLayout}>{cue}</View>}
          {checklist && detailNote}
          {checklist && grid && <Checklist rows={checklist} grid={grid} />}
          {!checklist && (
            <TextScale limit="reading">
              <Dialogue dialogue={dialogue} targets={targets} room={dialogueRoom}>
                {!areNotesFixed && detailNote}
              </Dialogue>
            </TextScale>
          )}
          {!areNotesFixed && hintNote}
        </ScrollView>
        {grid && grid.hiddenCount > 0 && <HiddenItemCount count={grid.hiddenCount} />}
      </View>
      {areNotesFixed && !checklist && detailNote}
      <View className="grow" />
      {areNotesFixed && hintNote}
    </View>
  );
}
