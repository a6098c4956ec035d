import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, StorageBanner } from '@/components/common/banner';
import type { SessionRecord } from '@/lib/session/record';

export function PracticeBanner(): ReactNode {
  const { t } = useTranslation();
  return <Banner icon={GraduationCap} tint="blue" text={t('log.practice')} />;
}

interface RecordBannersProps {
  record: SessionRecord;
}

export function RecordBanners({ record: { state, metadata } }: RecordBannersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StorageBanner />
      {state.isPractice && <PracticeBanner />}
      {metadata.unreadableRecord !== undefined && <Banner text={t('log.partlyUnreadable')} />}
    </>
  );
}
