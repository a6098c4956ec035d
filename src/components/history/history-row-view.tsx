import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { OutcomeBadge } from '@/components/common/outcome';
import { Icon, IconTile } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import type { Tint } from '@/components/ui/variants';
import { useApp } from '@/hooks/use-app';
import { formatSessionTimes } from '@/lib/report/history-rows';
import { formatAlgorithms } from '@/lib/session/labels';
import type { Session } from '@/models/session';

function getSessionIcon(session: Session | null): { icon: LucideIcon; tint: Tint } {
  if (!session) return { icon: FileX, tint: 'neutral' };
  if (session.isPractice) return { icon: GraduationCap, tint: 'blue' };
  return session.protocolId === 'acls'
    ? { icon: HeartPulse, tint: 'red' }
    : { icon: Syringe, tint: 'amber' };
}

export interface DeleteRequest {
  id: string;
  label: string;
}

interface HistoryRowViewProps {
  id: string;
  session: Session | null;
  onDelete: (request: DeleteRequest) => void;
}

export function HistoryRowView({ id, session, onDelete }: HistoryRowViewProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useApp().services;
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === id;
  // The list recycles this row for another session, which must not inherit the swipe.
  useEffect(() => {
    if (swipedId !== null && !isSwiped) swipeable.current?.reset();
  }, [isSwiped, swipedId]);

  const algorithms = session ? formatAlgorithms(session.protocolIds) : t('log.unreadable.title');
  const title = session?.isPractice ? t('common.practice') : algorithms;
  const subtitle = session
    ? formatSessionTimes(session, clock.getWallTimeMs())
    : t('history.unreadableSubtitle');

  function handleDelete(): void {
    swipeable.current?.close();
    onDelete({ id, label: session ? `${title}, ${subtitle}` : title });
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
          className="min-h-[72px] flex-row items-center gap-3 px-3.5 py-2.5"
          onPress={handleOpen}
        >
          <IconTile {...getSessionIcon(session)} />
          <TextScale limit="row">
            <View className="flex-1">
              <Text className="font-bold">{title}</Text>
              <Text className="text-sm text-muted">{subtitle}</Text>
            </View>
          </TextScale>
          {session && <OutcomeBadge outcome={session.outcome} />}
        </Pressable>
      </View>
    </ReanimatedSwipeable>
  );
}
