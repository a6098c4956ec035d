import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';

const STATUSES = ['considered', 'treated'] as const;

interface CausesSheetProps {
  onClose: () => void;
}

export function CausesSheet({ onClose }: CausesSheetProps): ReactNode {
  const { t } = useTranslation();
  const causes = useApp().content.protocols.acls?.causes ?? [];
  const statusByCauseId = useSessionValue(({ state }) => state.causeStatuses) ?? {};
  const { dispatch } = useSessionActions();

  return (
    <Sheet hasStickyHeader label={t('causes.title')} onClose={onClose}>
      <SheetHeader title={t('causes.title')} onClose={onClose} />
      <View>
        {causes.map((cause) => (
          <View key={cause.id} className="flex-row items-center gap-1.5 border-t border-line py-2">
            <TextScale limit="row">
              <View accessible className="flex-1">
                <Text className="font-bold text-md">{cause.name}</Text>
                <Text className="text-xs text-muted">{cause.clue}</Text>
                <Text className="font-semibold text-xs text-blue">{cause.response}</Text>
              </View>
            </TextScale>
            <TextScale limit="fixed">
              {STATUSES.map((status) => {
                const isSelected = statusByCauseId[cause.id] === status;
                return (
                  <Button
                    key={status}
                    role="radio"
                    aria-checked={isSelected}
                    aria-label={`${t(`causes.${status}`)}: ${cause.name}`}
                    label={t(`causes.${status}`)}
                    variant={isSelected ? 'primary' : 'neutral'}
                    sizeClassName="h-12 px-2"
                    labelClassName="text-xs"
                    onPress={() => dispatch({ type: 'mark_cause', causeId: cause.id, status })}
                  />
                );
              })}
            </TextScale>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
