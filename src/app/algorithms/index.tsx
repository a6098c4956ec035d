import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PageView } from '@/components/algorithms/page-view';
import { ReferenceScreen } from '@/components/algorithms/reference-screen';
import { UnavailableState } from '@/components/algorithms/unavailable-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useApp, useSetting } from '@/hooks/use-app';
import { useRule } from '@/hooks/use-session';
import { getCurrentNode, getReferencePage } from '@/lib/reference/pages';
import { PAGE_IDS } from '@/lib/reference/types';
import { t } from '@/translations';

export default function AlgorithmsScreen(): ReactNode {
  const { content } = useApp();
  const current = useRule(getCurrentNode);
  const [pageId, setPageId] = useState(current?.pageId ?? 'arrest');
  const page = getReferencePage(pageId, content, useSetting('weightUnit'));
  const protocol = content.protocols[pageId === 'anaphylaxis' ? 'anaphylaxis' : 'acls'];
  const subtitle = [t('algorithms.adult'), pageId !== 'drugs' && protocol?.guidelineVersion];

  return (
    <ReferenceScreen title={t('algorithms.title')} subtitle={subtitle.filter(Boolean).join(' · ')}>
      <View className="w-full max-w-[720px] self-center px-3 pb-2.5">
        <SegmentedControl
          label={t('algorithms.title')}
          options={PAGE_IDS.map((value) => ({ value, label: t(`algorithms.page.${value}`) }))}
          value={pageId}
          size="wide"
          onChange={setPageId}
        />
      </View>
      {page ? (
        <PageView
          key={pageId}
          page={page}
          currentNodeId={current?.pageId === pageId ? current.nodeId : null}
        />
      ) : (
        <UnavailableState />
      )}
    </ReferenceScreen>
  );
}
