import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PracticeBadge } from '@/components/practice/practice-badge';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { LayoutSize } from '@/hooks/use-layout';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getDoses, getDurationSec } from '@/lib/session/state';
import { formatElapsed } from '@/lib/time';
import { t } from '@/translations';

const chipStyle = tva({
  base: 'h-7 flex-row items-center gap-1 rounded-full bg-on-panel/10',
  variants: {
    size: { tight: 'gap-0.5 px-1.5', compact: 'px-2', regular: 'px-2.5', large: 'px-2' },
  },
});

interface ChipProps {
  size: LayoutSize;
  label: string;
  testID: string;
  value: string | number;
  prefix?: string;
  icon?: LucideIcon;
}

function Chip({ size, label, testID, value, prefix, icon }: ChipProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} className={chipStyle({ size })}>
      {icon && <Icon icon={icon} color="on-panel" size={14} />}
      {prefix ? (
        <Text scale={1} className="font-semibold text-[13px] text-on-panel">
          {prefix}
        </Text>
      ) : null}
      <Text scale={1} testID={testID} className="font-bold text-[13px] text-on-panel">
        {value}
      </Text>
    </View>
  );
}

function ElapsedTime(): ReactNode {
  const elapsedSec = useSessionValue(({ state }, nowMs) => getDurationSec(state, nowMs));
  return (
    <Text
      isNumeric
      scale={1}
      testID="elapsed-time"
      numberOfLines={1}
      className="font-bold text-xl leading-6 text-on-panel"
    >
      {formatElapsed(elapsedSec ?? 0)}
    </Text>
  );
}

interface SessionHeaderProps {
  size: LayoutSize;
  onOpenRecap: () => void;
}

export function SessionHeader({ size, onOpenRecap }: SessionHeaderProps): ReactNode {
  const { dispatch } = useSessionActions();
  const header = useSessionValue(({ state }) => ({
    protocolId: state.protocolId,
    isPractice: state.isPractice,
    rhythm: state.episode.phase === 'post_arrest' ? ('rosc' as const) : state.rhythm,
    shockCount: state.shockTimesMs.length,
    doseCount: getDoses(state, state.protocolId === 'acls' ? 'epinephrine_iv' : 'epinephrine_im')
      .length,
  }));
  if (!header) return null;

  function handleRecap(): void {
    dispatch({ type: 'request_recap' });
    onOpenRecap();
  }

  return (
    <View className="min-h-11 flex-row items-center gap-1">
      <IconButton
        icon={ChevronDown}
        color="on-panel"
        label={t('session.minimize')}
        className="-ml-2 -mr-1"
        onPress={() => router.dismissTo('/')}
      />
      <Pressable
        accessibilityHint={t('session.recapHint')}
        className="min-h-11 flex-1 justify-center"
        onPress={handleRecap}
      >
        <ElapsedTime />
        {header.isPractice ? (
          <PracticeBadge />
        ) : (
          <Text scale={1} numberOfLines={1} className="text-xs text-on-panel-muted">
            {t(`session.subtitle.${header.protocolId}`)}
          </Text>
        )}
      </Pressable>
      {header.protocolId === 'acls' && (
        <>
          <Chip
            size={size}
            label={t('session.rhythmLabel')}
            testID="rhythm-label"
            value={t(`session.rhythm.${header.rhythm}`)}
          />
          <Chip
            size={size}
            label={t('summary.shocks')}
            testID="shock-count"
            icon={Zap}
            value={header.shockCount}
          />
        </>
      )}
      <Chip
        size={size}
        label={t('session.epinephrineDoses')}
        testID="epinephrine-count"
        prefix={t(`session.epinephrinePrefix.${header.protocolId}`)}
        value={header.doseCount}
      />
    </View>
  );
}
