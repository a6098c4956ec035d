import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Syringe from 'lucide-react-native/icons/syringe';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OutcomeBadge } from '@/components/common/outcome';
import { IconTile } from '@/components/ui/icon';
import { Text, TextScale } from '@/components/ui/text';
import type { Tint } from '@/components/ui/variants';
import {
  formatArrestFacts,
  formatSessionTimes,
  getItemIdentity,
  type HistoryItem,
} from '@/lib/report/history-rows';
import { formatSessionTitle, formatStartTime } from '@/lib/report/session-identity';
import { t } from '@/translations';

function getItemIcon({ status, session }: HistoryItem): { icon: LucideIcon; tint: Tint } {
  if (!session) return { icon: status === 'undeleted' ? Trash : FileX, tint: 'amber' };
  if (session.isPractice) return { icon: GraduationCap, tint: 'blue' };
  return session.protocolId === 'acls'
    ? { icon: HeartPulse, tint: 'red' }
    : { icon: Syringe, tint: 'amber' };
}

interface HistoryRowContentProps {
  item: HistoryItem;
  todayMs: number;
}

export function HistoryRowContent({ item, todayMs }: HistoryRowContentProps): ReactNode {
  const { status, session } = item;
  const identity = getItemIdentity(item);

  function getTitle(): string {
    if (!identity) return t('log.unreadable.title');
    return identity.isPractice ? t('common.practice') : formatSessionTitle(identity);
  }

  function getSubtitle(): string {
    if (session) return formatSessionTimes(session, todayMs);
    return identity ? formatStartTime(identity) : t('history.unreadableSubtitle');
  }

  const facts = session && formatArrestFacts(session);
  const hasWarning = status !== 'saved' && (status !== 'damaged' || identity !== null);
  return (
    <View className="min-h-[72px] flex-row items-center gap-3 px-3.5 py-2.5">
      <IconTile {...getItemIcon(item)} />
      <TextScale limit="row">
        <View className="flex-1">
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text className="font-bold">{getTitle()}</Text>
              <Text className="text-sm text-muted">{getSubtitle()}</Text>
              {hasWarning && (
                <Text className="font-semibold text-sm text-amber">
                  {t(`history.status.${status}`)}
                </Text>
              )}
            </View>
            {session && <OutcomeBadge outcome={session.outcome} />}
          </View>
          {facts ? <Text className="text-sm text-body">{facts}</Text> : null}
        </View>
      </TextScale>
    </View>
  );
}
