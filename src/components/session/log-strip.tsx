import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { CaseLineInCardContext } from '@/components/practice/case-body';
import { LOG_LINE_HEIGHTS } from '@/components/practice/case-fit';
import { CaseLine } from '@/components/practice/case-line';
import { TextScale } from '@/components/ui/text';
import { useCase } from '@/hooks/use-case';
import { useLayout } from '@/hooks/use-layout';
import { getCaseMessage } from '@/lib/practice/case-view';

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

interface LogStripProps {
  hasBanner: boolean;
  onBannerChange: (hasBanner: boolean) => void;
}

/** The mini-log, which collapses to an icon beside a banner or a case's message, so that neither moves a button. */
export const LogStrip = memo(function LogStrip({
  hasBanner,
  onBannerChange,
}: LogStripProps): ReactNode {
  const { size } = useLayout();
  const isLineInCard = useContext(CaseLineInCardContext);
  const message = useCase((context) => (isLineInCard ? null : getCaseMessage(context)));
  const styles = stripStyle({ size, hasBanner });
  return (
    <View className={styles.strip()}>
      <View
        className={styles.banner()}
        onLayout={({ nativeEvent }) => onBannerChange(nativeEvent.layout.height > 0)}
      >
        <TextScale limit="none">
          <AudioBanner />
        </TextScale>
      </View>
      {message && (
        <View className="flex-1">
          <CaseLine message={message} height={LOG_LINE_HEIGHTS[size]} />
        </View>
      )}
      <MiniLog isCollapsed={hasBanner || message !== null} />
    </View>
  );
});
