import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OutcomeSheet } from '@/components/common/outcome';
import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { formatAlgorithms } from '@/lib/session/labels';
import { getOutcomeChoices, isSessionIdle } from '@/lib/session/lifecycle';
import { type ProtocolId, protocolIdSchema } from '@/models/clinical';
import { t } from '@/translations';

interface PracticeEndSheetProps {
  onClose: () => void;
}

/** Ends a practice with an outcome, or replaces it with a real code and asks for none. */
export function PracticeEndSheet({ onClose }: PracticeEndSheetProps): ReactNode {
  const { content, sessionStore } = useApp();
  const { dispatch, startSession } = useSessionActions();
  const session = useSessionValue(({ state }, nowMs) => ({
    outcomes: getOutcomeChoices(state),
    isAtLastEntry: isSessionIdle(state, nowMs),
  }));
  if (!session) return null;
  const { outcomes, isAtLastEntry } = session;

  function handleRealStart(protocolId: ProtocolId): void {
    // The second tap of a double tap would end the real code that the first one started.
    if (!sessionStore.getState().active?.state.isPractice) return;
    dispatch({ type: 'end', outcome: null, isAtLastEntry });
    startSession({ protocolId, isPractice: false });
    onClose();
  }

  return (
    <OutcomeSheet
      title={t('practice.endTitle')}
      outcomes={outcomes}
      onSelect={(outcome) => dispatch({ type: 'end', outcome, isAtLastEntry })}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        {protocolIdSchema.options.map((protocolId) => (
          <Button
            key={protocolId}
            label={t('practice.startReal')}
            caption={formatAlgorithms([protocolId])}
            variant="outlined"
            className="flex-1"
            sizeClassName="min-h-[52px] px-1 py-1"
            labelClassName="text-sm"
            captionClassName="text-sm"
            disabled={!content.protocols[protocolId]}
            onPress={() => handleRealStart(protocolId)}
          />
        ))}
      </View>
    </OutcomeSheet>
  );
}
