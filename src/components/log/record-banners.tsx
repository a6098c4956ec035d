import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';

import { Banner, StorageBanner } from '@/components/common/banner';
import type { SessionRecord } from '@/lib/session/record';
import { t } from '@/translations';

export function PracticeBanner(): ReactNode {
  return <Banner icon={GraduationCap} tint="blue" text={t('log.practice')} />;
}

interface RecordBannersProps {
  record: SessionRecord;
}

export function RecordBanners({ record: { state, metadata } }: RecordBannersProps): ReactNode {
  return (
    <>
      <StorageBanner />
      {state.isPractice && <PracticeBanner />}
      {metadata.unreadableRecord !== undefined && <Banner text={t('log.partlyUnreadable')} />}
    </>
  );
}
