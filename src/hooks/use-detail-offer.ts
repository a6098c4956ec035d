import { useStore } from 'zustand';

import { canCardShowDetails, type DetailOffer } from '@/lib/display/detail-offer';
import { CARD_ROW } from '@/models/action';

import { selectButtons, selectContext, selectDetailOffer, selectPrompt } from './shared-rules';
import { useApp } from './use-app';
import { useLayout } from './use-layout';
import { useSessionValue } from './use-session';

export type DetailPosition = 'card' | 'mini_log';

/** The details of the last press, if they belong at `position`: the card, unless it is needed. */
export function useDetailOffer(position: DetailPosition): DetailOffer | null {
  const { content, settingsStore } = useApp();
  const settings = useStore(settingsStore, (state) => state.settings);
  const { hasTwoColumns, size } = useLayout();
  // On a phone in landscape the card is too narrow for four choices beside a button.
  const isCardNarrow = hasTwoColumns && size === 'tight';
  return useSessionValue((record, nowMs) => {
    const offer = selectDetailOffer(record, content, settings, nowMs);
    const context = offer && selectContext(record, content, settings, nowMs);
    if (!context) return null;
    const cardButtons = selectButtons(context).filter((button) => button.position.row === CARD_ROW);
    const isInCard =
      !isCardNarrow && canCardShowDetails(selectPrompt(context), cardButtons, record.state);
    return isInCard === (position === 'card') ? offer : null;
  });
}
