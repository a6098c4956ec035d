import { router, useFocusEffect } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/banner';
import { MessageState } from '@/components/common/message-state';
import { Screen, ScreenTitle } from '@/components/common/screen';
import { HistoryList } from '@/components/history/history-list';
import { useLogValidation } from '@/components/history/use-log-validation';
import { Button, LinkButton } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { t } from '@/translations';

export default function HistoryScreen(): ReactNode {
  const { historyStore } = useApp();
  const { loadItems } = historyStore.getState();
  const items = useStore(historyStore, (state) => state.items);
  const isIncomplete = useStore(historyStore, (state) => state.isIncomplete);
  useFocusEffect(loadItems);
  useLogValidation(items);

  return (
    <Screen>
      <View className="w-full max-w-[720px] flex-1 self-center">
        <View className="gap-3 px-4 pb-1 pt-3">
          <ScreenTitle title={t('tabs.history')} />
          {isIncomplete && (
            <Banner text={t('history.incomplete')}>
              <LinkButton label={t('common.retry')} onPress={loadItems} />
            </Banner>
          )}
        </View>
        {items && items.length > 0 && <HistoryList items={items} />}
        {items?.length === 0 && !isIncomplete && (
          <MessageState
            icon={ClipboardList}
            title={t('history.emptyTitle')}
            description={t('history.emptyDescription')}
          >
            <Button label={t('common.goToRun')} onPress={() => router.navigate('/')} />
          </MessageState>
        )}
      </View>
    </Screen>
  );
}
