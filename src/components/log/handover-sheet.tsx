import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { ValueTable } from '@/components/common/value-table';
import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { useCopyText } from '@/hooks/use-copy-text';
import { formatHandover } from '@/lib/report/copy-text';
import { getHandoverItems } from '@/lib/report/handover';
import type { SessionRecord } from '@/lib/session/record';
import { t } from '@/translations';

interface HandoverSheetProps {
  record: SessionRecord;
  endedAtMs: number;
  onClose: () => void;
}

export function HandoverSheet({ record, endedAtMs, onClose }: HandoverSheetProps): ReactNode {
  const copyText = useCopyText();
  const title = t('liveLog.handover');
  return (
    <Sheet hasStickyHeader label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <ValueTable items={getHandoverItems(record, endedAtMs)} />
      <Button
        label={t('liveLog.copyHandover')}
        icon={Copy}
        variant="primary"
        onPress={() => copyText(formatHandover(record, endedAtMs))}
      />
    </Sheet>
  );
}
