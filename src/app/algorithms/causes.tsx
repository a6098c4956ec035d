import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ReferenceScreen } from '@/components/algorithms/reference-screen';
import { UnavailableState } from '@/components/algorithms/unavailable-state';
import { CausesReference } from '@/components/causes/causes-reference';
import { useApp } from '@/hooks/use-app';
import { t } from '@/translations';

export default function CausesScreen(): ReactNode {
  const { acls } = useApp().content.protocols;
  return (
    <ReferenceScreen title={t('algorithms.causes')} subtitle={t('algorithms.causesSubtitle')}>
      {acls ? (
        <ScrollView contentContainerClassName="w-full max-w-[720px] gap-4 self-center px-3 pb-6 pt-2">
          <CausesReference protocol={acls} />
        </ScrollView>
      ) : (
        <UnavailableState />
      )}
    </ReferenceScreen>
  );
}
