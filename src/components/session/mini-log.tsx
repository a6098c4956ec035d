import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDetailOffer } from '@/hooks/use-detail-offer';
import { useLayout } from '@/hooks/use-layout';
import { useActiveRecord } from '@/hooks/use-session';
import { formatEntryText } from '@/lib/report/log-rows';
import { formatElapsed } from '@/lib/time';
import { t } from '@/translations';

import { DetailChoices } from './detail-choices';

const ENTRY_COUNT = 3;

const miniLogStyle = tva({
  slots: {
    root: 'min-w-11 flex-row items-center justify-center gap-1 self-stretch',
    time: 'text-muted',
    text: 'flex-1 text-left text-muted',
  },
  variants: {
    size: { tight: {}, compact: {}, regular: {}, large: {} },
    isCollapsed: { false: { root: 'flex-1 pl-1' } },
    isLatest: { true: { time: 'font-semibold text-ink', text: 'font-semibold text-ink' } },
    isUndone: { true: { text: 'line-through' } },
  },
  compoundSlots: [
    { slots: ['time', 'text'], size: ['tight', 'compact'], class: 'text-[13px] leading-[15px]' },
    { slots: ['time', 'text'], size: 'regular', class: 'text-[13px] leading-[17px]' },
    { slots: ['time', 'text'], size: 'large', class: 'text-md leading-6' },
  ],
});

interface MiniLogProps {
  /** Shows an icon in place of the entries. */
  isCollapsed: boolean;
}

export function MiniLog({ isCollapsed }: MiniLogProps): ReactNode {
  const styles = miniLogStyle({ size: useLayout().size, isCollapsed });
  const detailOffer = useDetailOffer('mini_log');
  const entries = useActiveRecord()?.log.slice(-ENTRY_COUNT) ?? [];
  const spokenEntries = entries.map((entry) => {
    const text = formatEntryText(entry);
    if (entry.undone) return t('log.struckLabel', { text });
    return entry.kind === 'reminder' ? t('common.reminderLabel', { text }) : text;
  });

  return (
    <>
      <Pressable
        testID="mini-log"
        aria-label={`${t('liveLog.title')}. ${spokenEntries.join('. ')}`}
        className={styles.root()}
        onPress={() => router.navigate('/session/log')}
      >
        {!isCollapsed && (
          <View className="flex-1">
            {entries.map((entry, index) => {
              const isLatest = index === entries.length - 1 && !entry.undone;
              return (
                <View key={entry.id} className="flex-row items-center gap-1.5">
                  <Text isNumeric scale={1} className={styles.time({ isLatest })}>
                    {formatElapsed(entry.elapsedSec)}
                  </Text>
                  {entry.kind === 'reminder' && (
                    <View testID="reminder-icon">
                      <Icon icon={Bell} color={isLatest ? 'ink' : 'muted'} size={13} />
                    </View>
                  )}
                  <Text
                    scale={1}
                    numberOfLines={1}
                    className={styles.text({ isLatest, isUndone: entry.undone })}
                  >
                    {formatEntryText(entry)}
                  </Text>
                </View>
              );
            })}
          </View>
        )}
        <Icon icon={isCollapsed ? List : ChevronRight} color="muted" size={18} />
      </Pressable>
      {detailOffer && !isCollapsed && <DetailChoices offer={detailOffer} position="mini_log" />}
    </>
  );
}
