import { Fragment, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TextScale, useTextScale } from '@/components/ui/text';
import type { Diagram, DiagramNode } from '@/lib/reference/types';

import { DiagramNodeView } from './diagram-node-view';

/** The least window width, at 100% text, at which a dose fits on one line of a path's column. */
const SIDE_BY_SIDE_MIN_WIDTH = 330;

function Connector(): ReactNode {
  return <View className="h-2.5 w-0.5 self-center bg-muted/50" />;
}

interface DiagramViewProps {
  diagram: Diagram;
  currentNodeId: string | null;
  currentNodeRef: Ref<View>;
}

/** With large text the paths follow one another, and do not stand side by side. */
export function DiagramView({
  diagram,
  currentNodeId,
  currentNodeRef,
}: DiagramViewProps): ReactNode {
  const { trunk, paths, exit } = diagram;
  const isSideBySide = useWindowDimensions().width / useTextScale() >= SIDE_BY_SIDE_MIN_WIDTH;

  const renderNodes = (nodes: DiagramNode[]): ReactNode =>
    nodes.map((node, index) => (
      <Fragment key={node.id}>
        {index > 0 && <Connector />}
        <DiagramNodeView
          node={node}
          isCurrent={node.id === currentNodeId}
          ref={node.id === currentNodeId ? currentNodeRef : undefined}
        />
      </Fragment>
    ));

  return (
    <TextScale limit="row">
      <View>
        {renderNodes(trunk)}
        {paths.length > 0 && (
          <View className={isSideBySide ? 'flex-row gap-2' : 'gap-4 pt-4'}>
            {paths.map((path, index) => (
              <View key={index} className={isSideBySide ? 'flex-1' : ''}>
                {isSideBySide && <Connector />}
                {renderNodes(path)}
              </View>
            ))}
          </View>
        )}
        <View className="pt-3">{renderNodes([exit])}</View>
      </View>
    </TextScale>
  );
}
