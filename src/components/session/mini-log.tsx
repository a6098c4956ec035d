import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useActiveRecord } from '@/hooks/use-session';
import { formatEntryText } from '@/lib/report/log-rows';
import { formatElapsed } from '@/lib/time';

const ENTRY_COUNT = 3;

const SIZES = {
  compact: { box: 'h-14', text: 'text-xs leading-[15px]' },
  regular: { box: 'h-[68px]', text: 'text-[13px] leading-[18px]' },
  large: { box: 'h-24', text: 'text-md leading-6' },
};

export const MiniLog = memo(function MiniLog(): ReactNode {
  const { t } = useTranslation();
  const sizes = SIZES[useLayout().size];
  const entries = useActiveRecord()?.log.slice(-ENTRY_COUNT) ?? [];
  const spokenEntries = entries.map((entry) =>
    entry.undone ? t('log.struckLabel', { text: formatEntryText(entry) }) : formatEntryText(entry),
  );

  return (
    <Pressable
      testID="mini-log"
      aria-label={`${t('liveLog.title')}. ${spokenEntries.join('. ')}`}
      className={`flex-row items-center gap-1 px-4 ${sizes.box}`}
      onPress={() => router.navigate('/session/log')}
    >
      <View className="flex-1">
        {entries.map((entry, index) => {
          const color =
            index === entries.length - 1 && !entry.undone ? 'font-semibold text-ink' : 'text-muted';
          return (
            <View key={entry.id} className="flex-row gap-2">
              <Text isNumeric className={`${sizes.text} ${color}`}>
                {formatElapsed(entry.elapsedSec)}
              </Text>
              <Text
                numberOfLines={1}
                className={`flex-1 text-left ${sizes.text} ${color} ${entry.undone ? 'line-through' : ''}`}
              >
                {formatEntryText(entry)}
              </Text>
            </View>
          );
        })}
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
});
