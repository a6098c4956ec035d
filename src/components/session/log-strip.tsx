import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

import { AudioBanner } from './audio-banner';
import { MiniLog } from './mini-log';

const stripStyle = tva({
  slots: { strip: 'flex-row items-center', banner: 'shrink' },
  variants: {
    size: {
      tight: { strip: 'min-h-[46px]' },
      compact: { strip: 'min-h-12' },
      regular: { strip: 'min-h-[58px]' },
      large: { strip: 'min-h-24 px-3' },
    },
    hasBanner: { true: { banner: 'flex-1' } },
  },
});

/** The mini-log, which collapses to an icon beside a banner, so that a banner moves no button. */
export const LogStrip = memo(function LogStrip(): ReactNode {
  const [hasBanner, setHasBanner] = useState(false);
  const styles = stripStyle({ size: useLayout().size, hasBanner });
  return (
    <View className={styles.strip()}>
      <View
        className={styles.banner()}
        onLayout={({ nativeEvent }) => setHasBanner(nativeEvent.layout.height > 0)}
      >
        <TextScale limit="none">
          <AudioBanner />
        </TextScale>
      </View>
      <MiniLog isCollapsed={hasBanner} />
    </View>
  );
});
