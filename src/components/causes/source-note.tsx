import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { t } from '@/translations';

interface SourceNoteProps {
  source: string;
}

export function SourceNote({ source }: SourceNoteProps): ReactNode {
  return <Text className="pt-1 text-xs text-muted">{t('causes.source', { source })}</Text>;
}
