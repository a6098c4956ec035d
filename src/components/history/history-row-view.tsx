import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import type { HistoryItem } from '@/lib/report/history-rows';
import { t } from '@/translations';

import { HistoryRowContent } from './history-row-content';

interface HistoryRowViewProps {
  item: HistoryItem;
  todayMs: number;
  onDelete: (item: HistoryItem) => void;
}

export function HistoryRowView({ item, todayMs, onDelete }: HistoryRowViewProps): ReactNode {
  const { id } = item;
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === id;
  // The list recycles this row for another session, which must not inherit the swipe.
  useEffect(() => {
    if (swipedId !== null && !isSwiped) swipeable.current?.reset();
  }, [isSwiped, swipedId]);

  function handleDelete(): void {
    swipeable.current?.close();
    onDelete(item);
  }

  function handleOpen(): void {
    if (!isSwiped) router.navigate({ pathname: '/log/[id]', params: { id } });
  }

  const renderDeleteAction = (): ReactNode => (
    <Pressable
      aria-hidden={!isSwiped}
      className="w-[88px] items-center justify-center gap-1 bg-danger"
      onPress={handleDelete}
    >
      <Icon icon={Trash} color="on-danger" />
      <TextScale limit="fixed">
        <Text className="font-bold text-sm text-on-danger">{t('deletion.confirm')}</Text>
      </TextScale>
    </Pressable>
  );

  if (item.status === 'undeleted') {
    return (
      <View accessible>
        <HistoryRowContent item={item} todayMs={todayMs} />
      </View>
    );
  }
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setSwipedId(id)}
      onSwipeableClose={() => setSwipedId(null)}
    >
      <View className="bg-card">
        <Pressable
          accessibilityActions={[{ name: 'delete', label: t('deletion.button') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') handleDelete();
          }}
          onPress={handleOpen}
        >
          <HistoryRowContent item={item} todayMs={todayMs} />
        </Pressable>
      </View>
    </ReanimatedSwipeable>
  );
}
