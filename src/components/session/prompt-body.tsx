import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale, useTextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import type { ChecklistRow } from '@/lib/prompts/checklist';
import type { Prompt } from '@/lib/prompts/types';

import { Checklist } from './checklist';
import { Dialogue } from './dialogue';
import { getChecklistGrid, MIN_INSTRUCTION_HEIGHT, type Viewport } from './prompt-fit';
import type { SessionSheetName } from './session-sheets';

/** Used until the first layout event. */
const INITIAL_AREA: Viewport = { width: 340, height: 132 };

interface PromptBodyProps {
  prompt: Omit<Prompt, 'hint'>;
  /** Null in Guided mode. */
  checklist: ChecklistRow[] | null;
  /** Experienced mode's safety cue. The checklist is omitted if both do not fit. */
  cue: ReactNode;
  detail: ReactNode;
  hint: ReactNode;
  onOpenSheet: (name: SessionSheetName) => void;
}

/**
 * The instruction, which is the only part of the screen that scrolls. `detail` and `hint` are fixed
 * below it, unless that would leave it under `MIN_INSTRUCTION_HEIGHT`; then they scroll with it.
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
  const { hintSheet } = prompt;
  const scrollView = useRef<ScrollView>(null);
  const [area, setArea] = useState(INITIAL_AREA);
  const [detailHeight, setDetailHeight] = useState(0);
  const [cueHeight, setCueHeight] = useState(0);
  const [hintHeight, setHintHeight] = useState(0);
  const heightAboveNotes = area.height - (detail ? detailHeight : 0) - (hint ? hintHeight : 0);
  const areNotesFixed = heightAboveNotes >= MIN_INSTRUCTION_HEIGHT;
  const viewport = { width: area.width, height: areNotesFixed ? heightAboveNotes : area.height };
  const checklistViewport = { ...viewport, height: viewport.height - (cue ? cueHeight : 0) };
  const hasChecklistRoom = !cue || checklistViewport.height >= MIN_INSTRUCTION_HEIGHT;
  const labels = checklist?.map(({ label }) => label);
  const grid =
    labels && hasChecklistRoom
      ? getChecklistGrid(labels, checklistViewport, size, textScale)
      : null;

  const detailNote = detail && (
    <View
      className="py-px"
      onLayout={({ nativeEvent }) => setDetailHeight(nativeEvent.layout.height)}
    >
      {detail}
    </View>
  );
  const isDetailInDialogue = !areNotesFixed && !checklist;
  const notes = (
    <>
      {!isDetailInDialogue && detailNote}
      <View className="grow" />
      {hint && (
        <View
          className="pt-0.5"
          onLayout={({ nativeEvent }) => setHintHeight(nativeEvent.layout.height)}
        >
          {hintSheet ? (
            <Pressable className="min-h-11 justify-end" onPress={() => onOpenSheet(hintSheet)}>
              {hint}
            </Pressable>
          ) : (
            hint
          )}
        </View>
      )}
    </>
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
          snapToInterval={grid?.hiddenCount && !cue ? grid.rowHeight : undefined}
        >
          {cue && (
            <View onLayout={({ nativeEvent }) => setCueHeight(nativeEvent.layout.height)}>
              {cue}
            </View>
          )}
          {checklist && grid && <Checklist rows={checklist} grid={grid} />}
          {!checklist && (
            <TextScale limit="reading">
              <Dialogue dialogue={prompt.dialogue} targets={prompt.targets} viewport={viewport}>
                {isDetailInDialogue && detailNote}
              </Dialogue>
            </TextScale>
          )}
          {!areNotesFixed && notes}
        </ScrollView>
        {grid && grid.hiddenCount > 0 && (
          <View
            aria-hidden
            className="pointer-events-none absolute bottom-0 right-1 flex-row items-center"
          >
            <Text scale={1} className="font-bold text-[13px] leading-4 text-blue">
              {grid.hiddenCount}
            </Text>
            <Icon icon={ChevronsDown} color="blue" size={14} />
          </View>
        )}
      </View>
      {areNotesFixed && notes}
    </View>
  );
}
