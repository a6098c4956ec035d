import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { StorageBanner } from '@/components/common/banner';
import { Screen, ScreenTitle } from '@/components/common/screen';
import { AboutSettings, CodeSettings, SoundSettings } from '@/components/settings/settings-groups';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/translations';

const screenStyle = tva({
  slots: { columns: 'gap-4', column: 'gap-4' },
  variants: { hasTwoColumns: { true: { columns: 'flex-row', column: 'flex-1' } } },
});

/** Each group has the same parent in both orientations, so rotation keeps its sheet open. */
export default function SettingsScreen(): ReactNode {
  const { hasTwoColumns } = useLayout();
  const styles = screenStyle({ hasTwoColumns });
  return (
    <Screen>
      <ScrollView contentContainerClassName="w-full max-w-[1000px] gap-4 self-center px-4 pb-4 pt-3">
        <ScreenTitle title={t('tabs.settings')} />
        <StorageBanner />
        <View className={styles.columns()}>
          <View className={styles.column()}>
            <CodeSettings />
          </View>
          <View className={styles.column()}>
            <SoundSettings />
          </View>
        </View>
        <AboutSettings />
      </ScrollView>
    </Screen>
  );
}
