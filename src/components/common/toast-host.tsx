import { tva } from '@gluestack-ui/utils/nativewind-utils';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/translations';

const SUCCESS_DURATION_MS = 2500;
const FAILURE_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 82;
/** A save can fail during a code, so that toast covers the mini-log or the toolbar, and no action. */
const MINI_LOG_OFFSET = 54;
const TOOLBAR_OFFSET = 2;

const toastStyle = tva({
  slots: {
    container: 'pointer-events-none absolute inset-x-3 items-center',
    toast: 'max-w-full flex-row items-center gap-2.5 rounded-xl bg-due px-4 py-3',
    text: 'shrink font-semibold text-sm text-on-due',
  },
  variants: {
    isSuccess: { true: { toast: 'bg-primary', text: 'text-on-primary' } },
    column: { both: {}, left: { container: 'right-1/2' }, right: { container: 'left-[52%]' } },
    isDense: { true: { toast: 'px-3 py-1', text: 'text-xs' } },
  },
});

export function ToastHost(): ReactNode {
  const { toastStore } = useApp();
  const toast = useStore(toastStore, (state) => state.toast);
  const { bottom, right } = useSafeAreaInsets();
  const { hasTwoColumns, size } = useLayout();
  const isSuccess = ['copied', 'entryAdded', 'sessionDeleted'].includes(toast?.message ?? '');

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(t(`toast.${toast.message}`));
    const timeout = setTimeout(
      toastStore.getState().hideToast,
      isSuccess ? SUCCESS_DURATION_MS : FAILURE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [isSuccess, toast, toastStore]);

  if (!toast) return null;
  const isSaveFailure = toast.message === 'saveFailed';
  const hasMiniLog = hasTwoColumns || size !== 'tight';
  const saveFailureOffset = hasMiniLog ? MINI_LOG_OFFSET : TOOLBAR_OFFSET;
  const toolbarColumn = size === 'large' ? 'left' : 'right';
  const styles = toastStyle({
    isSuccess,
    column: isSaveFailure && hasTwoColumns ? toolbarColumn : 'both',
    isDense: isSaveFailure && size === 'tight',
  });
  return (
    <View
      className={styles.container()}
      style={{
        paddingRight: right,
        bottom: bottom + (isSaveFailure ? saveFailureOffset : BOTTOM_OFFSET),
      }}
    >
      <View role="alert" className={styles.toast()}>
        <Icon
          icon={isSuccess ? CircleCheck : TriangleAlert}
          color={isSuccess ? 'on-primary' : 'on-due'}
          size={18}
        />
        <TextScale limit="fixed">
          <Text className={styles.text()}>{t(`toast.${toast.message}`)}</Text>
        </TextScale>
      </View>
    </View>
  );
}
