import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Text, TextScale } from '@/components/ui/text';
import { useIsSheetOpen } from '@/hooks/use-open-sheets';
import { t } from '@/translations';

interface ScreenProps {
  children: ReactNode;
  /** Pinned under the content, above the home indicator. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: ScreenProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  return (
    <View
      aria-hidden={isSheetOpen}
      collapsable={false}
      className="flex-1 bg-page"
      style={{ paddingTop: top }}
    >
      <View className="flex-1" style={{ paddingLeft: left, paddingRight: right }}>
        {children}
      </View>
      {footer ? (
        <View
          className="border-t border-line bg-card px-4 pt-2.5"
          style={{ paddingBottom: Math.max(bottom, 10) }}
        >
          <View className="w-full max-w-[560px] gap-2 self-center">
            <TextScale limit="fixed">{footer}</TextScale>
          </View>
        </View>
      ) : null}
    </View>
  );
}

interface ScreenTitleProps {
  title: string;
}

export function ScreenTitle({ title }: ScreenTitleProps): ReactNode {
  return (
    <TextScale limit="fixed">
      <Text role="heading" className="font-extrabold text-3xl tracking-tight">
        {title}
      </Text>
    </TextScale>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactNode {
  return (
    <TextScale limit="fixed">
      <View className="min-h-14 flex-row items-center gap-1 px-1.5 py-1">
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => router.back()} />
        <View className="flex-1">
          <Text role="heading" className="font-extrabold text-lg tracking-tight">
            {title}
          </Text>
          {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
        </View>
        {children}
      </View>
    </TextScale>
  );
}
