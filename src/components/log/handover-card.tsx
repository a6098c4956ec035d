import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ValueTable } from '@/components/common/value-table';
import { LinkButton } from '@/components/ui/button';
import { Card, SectionTitle } from '@/components/ui/card';
import { useApp } from '@/hooks/use-app';
import { useCopyText } from '@/hooks/use-copy-text';
import { useSessionValue } from '@/hooks/use-session';
import { formatHandover } from '@/lib/report/copy-text';
import { getHandoverItems } from '@/lib/report/handover';
import { t } from '@/translations';

/** The handover of the active session. */
export function HandoverCard(): ReactNode {
  const { sessionStore } = useApp();
  const copyText = useCopyText();
  const items = useSessionValue(getHandoverItems) ?? [];

  function handleCopy(): void {
    const { active, nowMs } = sessionStore.getState();
    if (active) void copyText(formatHandover(active, nowMs));
  }

  return (
    <Card testID="handover" className="px-3.5 pb-1.5">
      <View className="flex-row flex-wrap items-center justify-between">
        <SectionTitle title={t('liveLog.handover')} />
        <LinkButton label={t('liveLog.copyHandover')} icon={Copy} onPress={handleCopy} />
      </View>
      <ValueTable items={items} />
    </Card>
  );
}
