import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { RowGroup, SectionTitle } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { ReferencePage } from '@/lib/reference/types';
import { t } from '@/translations';

import { DiagramView } from './diagram-view';
import { TableView } from './table-view';

interface PageViewProps {
  page: ReferencePage;
  currentNodeId: string | null;
}

/** Opens with the current node in view, and does not move when that node changes. */
export function PageView({ page, currentNodeId }: PageViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const currentNode = useRef<View>(null);

  function revealCurrentNode(viewportHeight: number): void {
    if (!contentView.current) return;
    currentNode.current?.measureLayout(contentView.current, (_x, y, _width, height) => {
      if (y + height > viewportHeight)
        scrollView.current?.scrollTo({ y: y - (viewportHeight - height) / 2, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      onLayout={({ nativeEvent }) => revealCurrentNode(nativeEvent.layout.height)}
    >
      <View
        ref={contentView}
        collapsable={false}
        className="w-full max-w-[720px] gap-4 self-center px-3 pb-6"
      >
        {page.diagram && (
          <DiagramView
            diagram={page.diagram}
            currentNodeId={currentNodeId}
            currentNodeRef={currentNode}
          />
        )}
        {page.tables.map((table) => (
          <TableView key={table.id} table={table} />
        ))}
        <RowGroup>
          <LinkRow
            icon={ListChecks}
            label={t('algorithms.causes')}
            description={t('algorithms.causesDescription')}
            onPress={() => router.navigate('/algorithms/causes')}
          />
        </RowGroup>
        <View className="gap-1.5 px-1">
          <SectionTitle title={t('algorithms.sources')} />
          {[...page.sources, t('algorithms.caution')].map((source) => (
            <Text key={source} className="text-sm text-muted">
              {source}
            </Text>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}
