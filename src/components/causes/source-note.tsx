import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

interface SourceNoteProps {
  source: string;
}

export function SourceNote({ source }: SourceNoteProps): ReactNode {
  const { t } = useTranslation();
  return <Text className="pt-1 text-xs text-muted">{t('causes.source', { source })}</Text>;
}
