import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Text, TextScale } from '@/components/ui/text';
import { BUTTON_VARIANTS } from '@/components/ui/variants';
import { useApp } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';

const SUCCESS_DURATION_MS = 2500;
const FAILURE_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 82;
/** A failed save can come during a code, so its toast covers the mini-log and no action button. */
const SAVE_FAILED_BOTTOM_OFFSET = 56;

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const { toastStore } = useApp();
  const toast = useStore(toastStore, (state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const { hasTwoColumns } = useLayout();
  const isSuccess = toast?.message === 'copied' || toast?.message === 'sessionDeleted';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(t(`toast.${toast.message}`));
    const timeout = setTimeout(
      toastStore.getState().hideToast,
      isSuccess ? SUCCESS_DURATION_MS : FAILURE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [isSuccess, t, toast, toastStore]);

  if (!toast) return null;
  const isOverMiniLog = toast.message === 'saveFailed';
  const { fill, text, color } = BUTTON_VARIANTS[isSuccess ? 'primary' : 'due'];
  return (
    <View
      className={`pointer-events-none absolute inset-x-3 items-center ${isOverMiniLog && hasTwoColumns ? 'w-1/2' : ''}`}
      style={{
        bottom: bottom + (isOverMiniLog ? SAVE_FAILED_BOTTOM_OFFSET : BOTTOM_OFFSET),
      }}
    >
      <View
        role="alert"
        className={`max-w-full flex-row items-center gap-2.5 rounded-xl px-4 py-3 ${fill}`}
      >
        <Icon icon={isSuccess ? CircleCheck : TriangleAlert} color={color} size={18} />
        <TextScale limit="fixed">
          <Text className={`shrink font-semibold text-sm ${text}`}>
            {t(`toast.${toast.message}`)}
          </Text>
        </TextScale>
      </View>
    </View>
  );
}
