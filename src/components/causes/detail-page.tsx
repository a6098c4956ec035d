import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Text, TextScale } from '@/components/ui/text';
import { t } from '@/translations';

import { CloseButton } from './close-button';
import { useIsSheetSpacious } from './use-sheet-size';

/**
 * The double-tap radius of a button that logs a finding, in points. Such a button can appear where
 * the tile that opened its page was, and a gloved second tap drifts.
 */
export const FINDING_TAP_RADIUS = 64;

interface DetailPageProps {
  title: string;
  subtitle: string;
  /** Stays in view at the bottom. */
  footer: ReactNode;
  children: ReactNode;
  onBack: () => void;
  onClose: () => void;
}

export function DetailPage({
  title,
  subtitle,
  footer,
  children,
  onBack,
  onClose,
}: DetailPageProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const isSpacious = useIsSheetSpacious();
  return (
    <>
      <View className="-ml-3 flex-row items-center">
        <IconButton icon={ChevronLeft} label={t('causes.back')} onPress={onBack} />
        <View className="flex-1 pr-1">
          <Text role="heading" className="font-extrabold text-xl leading-6 tracking-tight">
            {title}
          </Text>
          <Text className="text-sm text-muted">{subtitle}</Text>
        </View>
        <CloseButton onPress={onClose} />
      </View>
      <TextScale limit="row">
        <ScrollView
          ref={scrollView}
          nestedScrollEnabled
          persistentScrollbar
          className="flex-1"
          contentContainerClassName={isSpacious ? 'gap-2.5 pt-1.5' : 'gap-1.5'}
          onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
        >
          {children}
        </ScrollView>
      </TextScale>
      <View className="flex-row gap-1.5">{footer}</View>
    </>
  );
}
