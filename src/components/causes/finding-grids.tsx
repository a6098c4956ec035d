import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useSessionValue } from '@/hooks/use-session';
import { formatElapsed, getElapsedSec } from '@/lib/time';
import { type SituationId, situationIdSchema } from '@/models/findings';
import type { AclsProtocol, Cause } from '@/models/protocol';
import { t } from '@/translations';

import { FindingTile, type FindingTileProps } from './finding-tile';
import { SITUATION_ICONS } from './situation-icons';

const STATUS_APPEARANCES = {
  ruled_out: { variant: 'ruled_out', statusIcon: X },
  considered: { variant: 'marked', statusIcon: Search },
  treated: { variant: 'treated', statusIcon: Check },
} as const;

interface TileGridProps {
  /** In reading order, two to a row. */
  tiles: FindingTileProps[];
}

/** The rows share the page's height. It scrolls only if large text makes them overflow. */
function TileGrid({ tiles }: TileGridProps): ReactNode {
  const rows = tiles.flatMap((_tile, index) => (index % 2 ? [] : [tiles.slice(index, index + 2)]));
  return (
    <ScrollView nestedScrollEnabled className="flex-1" contentContainerClassName="grow gap-1.5">
      {rows.map((row) => (
        <View key={row[0]?.name} className="grow flex-row gap-1.5">
          {row.map((tile) => (
            <FindingTile key={tile.name} {...tile} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

interface CauseGridProps {
  causes: Cause[];
  onOpen: (cause: Cause) => void;
}

/** The Hs on the left, and the Ts on the right. */
export function CauseGrid({ causes, onOpen }: CauseGridProps): ReactNode {
  const statuses = useSessionValue(({ state }) => state.causeStatuses);
  const variants = useSessionValue(({ state }) => state.causeVariants);
  const getRowIndex = (cause: Cause): number =>
    causes.filter(({ group }) => group === cause.group).indexOf(cause);

  function createTile(cause: Cause): FindingTileProps {
    const tile = { name: cause.name, onPress: () => onOpen(cause) };
    const status = statuses?.[cause.id] ?? 'open';
    if (status === 'open') return { ...tile, variant: 'open', caption: cause.clue };
    const variant = variants?.[cause.id]?.toLowerCase();
    const caption = variant
      ? t('causes.treatedVariant', { variant })
      : t(`causes.status.${status}`);
    return { ...tile, ...STATUS_APPEARANCES[status], caption };
  }

  const causesByRow = [...causes].sort((left, right) => getRowIndex(left) - getRowIndex(right));
  return <TileGrid tiles={causesByRow.map(createTile)} />;
}

interface SituationGridProps {
  situations: AclsProtocol['situations'];
  onOpen: (id: SituationId) => void;
}

export function SituationGrid({ situations, onOpen }: SituationGridProps): ReactNode {
  const marks = useSessionValue(({ state }) => state.situations);
  const startedAtMs = useSessionValue(({ state }) => state.startedAtMs) ?? 0;

  function createTile(id: SituationId): FindingTileProps {
    const { name, summary } = situations[id];
    const tile = { name, icon: SITUATION_ICONS[id], onPress: () => onOpen(id) };
    const mark = marks?.[id];
    if (!mark?.isPresent) return { ...tile, variant: 'open', caption: summary };
    const time = formatElapsed(getElapsedSec(startedAtMs, mark.atMs));
    return { ...tile, variant: 'marked', caption: t('situations.markedAt', { time }) };
  }

  return <TileGrid tiles={situationIdSchema.options.map(createTile)} />;
}
