import { OverlayContainer } from '@gluestack-ui/core/overlay/aria';
import { useKeyboardDismissable } from '@gluestack-ui/utils/aria';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';
import { useSheetRegistration } from '@/hooks/use-open-sheets';
import { t } from '@/translations';

import { IconButton } from './button';
import { IconTile } from './icon';
import { Pressable } from './pressable';
import { SheetBoundsContext } from './sheet-bounds';
import { Text, TextScale } from './text';
import type { Tint } from './variants';

const OPEN_ANIMATION = { duration: 160 };
const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

const containerStyle = tva({
  base: 'flex-1',
  variants: { isCentered: { true: 'w-full max-w-[560px] self-center' } },
});

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-3xl border-t border-line bg-card"
    />
  );
}

function SheetHandle(): ReactNode {
  return <View className="mb-1 mt-2 h-1 w-12 self-center rounded-full bg-line" />;
}

interface SheetProps {
  label: string;
  /** Keeps the first child, with its close button, in view while a long sheet scrolls. */
  hasStickyHeader?: boolean;
  children: ReactNode;
  onClose: () => void;
}

/** Open while mounted. It is drawn in the app's own window, because a native Modal hides toasts. */
export function Sheet({ label, hasStickyHeader, children, onClose }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bounds = useContext(SheetBoundsContext);
  const isCentered = useLayout().hasTwoColumns && bounds.left === 0;
  useKeyboardDismissable({ enabled: true, callback: onClose });
  useSheetRegistration();

  const contentStyle = {
    gap: 12,
    paddingBottom: insets.bottom + 12,
    paddingLeft: 16,
    paddingRight: 16 + (isCentered ? 0 : insets.right),
  };
  return (
    // A native `View` ignores `aria-modal`.
    <OverlayContainer
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      style={bounds}
    >
      <Pressable
        aria-label={t('common.dismiss')}
        className="absolute inset-0 bg-scrim/50"
        onPress={onClose}
      />
      <View style={styles.container} className={containerStyle({ isCentered })}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={OPEN_ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          // A gloved tap drifts, and a pan on the content would cancel it.
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={bounds.top === 0 ? insets.top + 8 : 0}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={hasStickyHeader ? [0] : undefined}
            contentContainerStyle={contentStyle}
          >
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </OverlayContainer>
  );
}

interface SheetHeaderProps {
  title: string;
  icon?: LucideIcon;
  tint?: Tint;
  /** Shown before the close button. */
  children?: ReactNode;
  onClose?: () => void;
}

export function SheetHeader({ title, icon, tint, children, onClose }: SheetHeaderProps): ReactNode {
  return (
    <TextScale limit="fixed">
      <View className="min-h-11 flex-row items-center gap-3 bg-card">
        {icon && <IconTile icon={icon} tint={tint} />}
        <Text role="heading" className="flex-1 font-extrabold text-xl tracking-tight">
          {title}
        </Text>
        {children}
        {onClose && (
          <IconButton
            icon={X}
            label={t('common.close')}
            color="muted"
            className="bg-well"
            onPress={onClose}
          />
        )}
      </View>
    </TextScale>
  );
}
