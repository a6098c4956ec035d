import { createContext, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import { useCase } from '@/hooks/use-case';
import { useLayout } from '@/hooks/use-layout';
import { getCaseMessage, getShownWaveformId } from '@/lib/practice/case-view';

import { CARD_LINE_HEIGHTS, CASE_GAP, getCaseFit } from './case-fit';
import { CaseLine } from './case-line';
import { RhythmStrip } from './rhythm-strip';

/** Used until the first layout event. */
const INITIAL_AREA = { width: 340, height: 180 };

/** True while the case's message is in the card, and false while it has the mini-log's position. */
export const CaseLineInCardContext = createContext(false);

interface CaseBodyProps {
  /** The card's instruction. */
  children: ReactNode;
}

/** Adds a case's strip and message to the prompt card, within the room of its instruction. */
export function CaseBody({ children }: CaseBodyProps): ReactNode {
  const { size } = useLayout();
  const isLineInCard = useContext(CaseLineInCardContext);
  const [area, setArea] = useState(INITIAL_AREA);
  const view = useCase((context) => ({
    waveformId: getShownWaveformId(context),
    message: isLineInCard ? getCaseMessage(context) : null,
  }));
  if (!view) return children;

  const { waveformId, message } = view;
  const lineKind = message && (message.type === 'feedback' ? 'feedback' : 'finding');
  const fit = getCaseFit(area.height, size, waveformId !== null, lineKind);
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ gap: CASE_GAP }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report a height of 0.
        if (layout.height > 0) setArea({ width: layout.width, height: layout.height });
      }}
    >
      {waveformId && (
        <RhythmStrip waveformId={waveformId} width={area.width} height={fit.stripHeight} />
      )}
      {message && fit.hasLine && <CaseLine message={message} height={CARD_LINE_HEIGHTS[size]} />}
      {fit.hasInstruction && children}
    </View>
  );
}
