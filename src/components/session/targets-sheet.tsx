import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SourceNote } from '@/components/causes/source-note';
import { ValueTable } from '@/components/common/value-table';
import { HandoverCard } from '@/components/log/handover-card';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { getStep } from '@/lib/protocols/steps';
import { t } from '@/translations';

interface TargetsSheetProps {
  onClose: () => void;
}

export function TargetsSheet({ onClose }: TargetsSheetProps): ReactNode {
  const { acls } = useApp().content.protocols;
  if (!acls) return null;
  const { targets = [] } = getStep(acls, 'post_arrest');

  return (
    <Sheet hasStickyHeader label={t('targets.title')} onClose={onClose}>
      <SheetHeader icon={Target} tint="green" title={t('targets.title')} onClose={onClose} />
      <TextScale limit="row">
        <View testID="targets">
          <ValueTable items={targets} size="medium" />
          <SourceNote source={acls.postArrest.source} />
        </View>
        <HandoverCard />
      </TextScale>
    </Sheet>
  );
}
