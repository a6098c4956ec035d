import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { SituationId } from '@/models/findings';
import type { AclsProtocol, Cause } from '@/models/protocol';
import { t } from '@/translations';

import { CloseButton } from './close-button';
import { CauseGrid, SituationGrid } from './finding-grids';
import { TabBar } from './tab-bar';

export type OverviewTab = 'causes' | 'situations';

interface OverviewPageProps {
  protocol: AclsProtocol;
  tab: OverviewTab;
  onChangeTab: (tab: OverviewTab) => void;
  onOpenCause: (cause: Cause) => void;
  onOpenSituation: (id: SituationId) => void;
  onClose: () => void;
}

export function OverviewPage({
  protocol,
  tab,
  onChangeTab,
  onOpenCause,
  onOpenSituation,
  onClose,
}: OverviewPageProps): ReactNode {
  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <TabBar
          label={t('causes.tabs')}
          tabs={[
            { value: 'causes', label: t('causes.title') },
            { value: 'situations', label: t('situations.title') },
          ]}
          value={tab}
          onChange={onChangeTab}
        />
        <CloseButton onPress={onClose} />
      </View>
      {tab === 'causes' ? (
        <CauseGrid causes={protocol.causes} onOpen={onOpenCause} />
      ) : (
        <>
          <SituationGrid situations={protocol.situations} onOpen={onOpenSituation} />
          <Text className="text-center text-[13px] leading-4 text-muted">
            {t('situations.footnote')}
          </Text>
        </>
      )}
    </>
  );
}
