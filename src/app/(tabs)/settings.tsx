import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { StorageBanner } from '@/components/common/banner';
import { Screen, ScreenTitle } from '@/components/common/screen';
import { AboutSettings, CodeSettings, SoundSettings } from '@/components/settings/settings-groups';
import { useLayout } from '@/hooks/use-layout';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  return (
    <Screen>
      <ScrollView contentContainerClassName="w-full max-w-[1000px] gap-4 self-center px-4 pb-4 pt-3">
        <ScreenTitle title={t('tabs.settings')} />
        <StorageBanner />
        {hasTwoColumns ? (
          <View className="flex-row gap-4">
            <View className="flex-1 gap-4">
              <CodeSettings />
              <AboutSettings />
            </View>
            <View className="flex-1">
              <SoundSettings />
            </View>
          </View>
        ) : (
          <>
            <CodeSettings />
            <SoundSettings />
            <AboutSettings />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
