import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useCopyText } from '@/hooks/use-copy-text';
import { formatSessionLog } from '@/lib/report/copy-text';
import type { SessionRecord } from '@/lib/session/record';
import { t } from '@/translations';

interface CopyLogButtonProps {
  record: SessionRecord;
}

export function CopyLogButton({ record }: CopyLogButtonProps): ReactNode {
  const { sessionStore } = useApp();
  const copyText = useCopyText();
  const { endedAtMs } = record.state;
  return (
    <Button
      label={t('log.copy')}
      icon={Copy}
      sizeClassName="min-h-[52px] grow px-2 py-1.5"
      labelClassName="text-md"
      variant={endedAtMs === null ? 'neutral' : 'primary'}
      onPress={() => copyText(formatSessionLog(record, endedAtMs ?? sessionStore.getState().nowMs))}
    />
  );
}
