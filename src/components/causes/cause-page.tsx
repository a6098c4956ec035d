import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import type { SituationId } from '@/models/findings';
import type { AclsProtocol, Cause } from '@/models/protocol';
import { t } from '@/translations';

import { DetailPage, FINDING_TAP_RADIUS } from './detail-page';
import { OptionList } from './option-list';
import { SITUATION_ICONS } from './situation-icons';
import { SourceNote } from './source-note';
import { TabBar } from './tab-bar';
import { useIsSheetNarrow } from './use-sheet-size';

const STATUSES = ['ruled_out', 'considered', 'treated'] as const;

interface StatusButtonsProps {
  causeId: string;
}

/** Pressing the selected status clears it. */
function StatusButtons({ causeId }: StatusButtonsProps): ReactNode {
  const { dispatch } = useSessionActions();
  const currentStatus = useSessionValue(({ state }) => state.causeStatuses[causeId]);
  const isNarrow = useIsSheetNarrow();
  return STATUSES.map((status) => {
    const isSelected = status === currentStatus;
    return (
      <Button
        key={status}
        role="checkbox"
        aria-checked={isSelected}
        accessibilityHint={isSelected ? t('causes.clearHint') : undefined}
        label={t(`causes.status.${status}`)}
        variant={isSelected ? 'primary' : 'neutral'}
        sizeClassName="h-12 flex-1"
        labelClassName={isNarrow ? 'text-[13px] leading-4 tracking-tight' : 'text-md'}
        doubleTapRadius={FINDING_TAP_RADIUS}
        onPress={() =>
          dispatch({ type: 'mark_cause', causeId, status: isSelected ? 'open' : status })
        }
      />
    );
  });
}

interface CausePageProps {
  cause: Cause;
  situations: AclsProtocol['situations'];
  onOpenSituation: (id: SituationId) => void;
  onBack: () => void;
  onClose: () => void;
}

export function CausePage({
  cause,
  situations,
  onOpenSituation,
  onBack,
  onClose,
}: CausePageProps): ReactNode {
  const { id, name, clue, response, optionGroups, situationIds = [] } = cause;
  const treatedVariant = useSessionValue(({ state }) => state.causeVariants[id]);
  const [shownVariant, setShownVariant] = useState(treatedVariant);
  const group = optionGroups.find(({ variant }) => variant === shownVariant) ?? optionGroups[0];
  const { caution, options, source } = group;

  return (
    <DetailPage
      title={name}
      subtitle={clue}
      footer={<StatusButtons causeId={id} />}
      onBack={onBack}
      onClose={onClose}
    >
      {group.variant && (
        <View className="flex-row">
          <TabBar
            label={name}
            tabs={optionGroups.map(({ variant = '' }) => ({ value: variant, label: variant }))}
            value={group.variant}
            onChange={setShownVariant}
          />
        </View>
      )}
      {response && <Text className="py-1 font-semibold text-lg">{response}</Text>}
      <SectionTitle
        title={caution ? t('causes.optionsWithCaution', { caution }) : t('causes.options')}
        className="tracking-normal"
      />
      <OptionList options={options} />
      {situationIds.map((situationId) => (
        <Pressable
          key={situationId}
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-xl bg-blue-tint px-3 py-1"
          onPress={() => onOpenSituation(situationId)}
        >
          <Icon icon={SITUATION_ICONS[situationId]} color="blue" />
          <View className="flex-1">
            <Text className="font-bold text-md text-blue">{situations[situationId].name}</Text>
            <Text className="text-sm text-blue">{situations[situationId].summary}</Text>
          </View>
          <Icon icon={ChevronRight} color="blue" size={18} />
        </Pressable>
      ))}
      <SourceNote source={source} />
    </DetailPage>
  );
}
