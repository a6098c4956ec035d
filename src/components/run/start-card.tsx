import { tva } from '@gluestack-ui/utils/nativewind-utils';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Syringe from 'lucide-react-native/icons/syringe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import { formatAlgorithms } from '@/lib/session/labels';
import type { ProtocolId } from '@/models/clinical';
import { t } from '@/translations';

import { HeartbeatLine } from './heartbeat-line';

const cardStyle = tva({
  slots: {
    card: 'overflow-hidden rounded-3xl border',
    tile: 'h-12 w-12 items-center justify-center rounded-xl bg-amber-tint',
    title: 'font-extrabold tracking-tight',
    caption: 'font-semibold',
  },
  variants: {
    variant: {
      acls: {
        card: 'border-brand bg-brand',
        tile: 'bg-on-brand/20',
        title: 'text-on-brand',
        caption: 'text-on-brand',
      },
      anaphylaxis: { card: 'border-line bg-card', title: 'text-ink', caption: 'text-muted' },
      unavailable: { card: 'border-line bg-well', title: 'text-muted', caption: 'text-amber' },
    },
    isPrimary: {
      true: { card: 'grow-[5] px-5 py-4', title: 'text-4xl', caption: 'text-md' },
      false: {
        card: 'grow flex-row items-center gap-3 px-4 py-3',
        title: 'text-2xl',
        caption: 'text-sm',
      },
    },
    isNarrow: { true: {} },
  },
  compoundVariants: [
    {
      isPrimary: true,
      isNarrow: true,
      class: { card: 'py-3', title: 'text-3xl', caption: 'text-sm' },
    },
    { isPrimary: false, isNarrow: true, class: { card: 'gap-2 px-3 py-2' } },
  ],
});

const ICONS = {
  acls: { icon: HeartPulse, iconColor: 'on-brand', arrowColor: 'on-brand' },
  anaphylaxis: { icon: Syringe, iconColor: 'amber', arrowColor: 'ink' },
  unavailable: { icon: TriangleAlert, iconColor: 'amber', arrowColor: null },
} as const;

interface StartCardProps {
  protocolId: ProtocolId;
  onPress: () => void;
}

export function StartCard({ protocolId, onPress }: StartCardProps): ReactNode {
  const isAvailable = useApp().content.protocols[protocolId] !== null;
  const variant = isAvailable ? protocolId : 'unavailable';
  const isPrimary = protocolId === 'acls';
  const { size, hasTwoColumns } = useLayout();
  const styles = cardStyle({ variant, isPrimary, isNarrow: hasTwoColumns && size === 'tight' });
  const { icon, iconColor, arrowColor } = ICONS[variant];
  const title = formatAlgorithms([protocolId]);
  const caption = t(isAvailable ? `run.caption.${protocolId}` : 'common.protocolUnavailable');

  const tile = (
    <View className={styles.tile()}>
      <Icon icon={icon} color={iconColor} size={26} />
    </View>
  );
  const arrow = arrowColor && <Icon icon={ArrowRight} color={arrowColor} size={26} />;
  const labels = (
    <>
      <Text className={styles.title()}>{title}</Text>
      <Text className={styles.caption()}>{caption}</Text>
    </>
  );

  return (
    <TextScale limit="fixed">
      <Pressable
        aria-label={`${title}. ${caption}`}
        disabled={!isAvailable}
        className={styles.card()}
        onPress={onPress}
      >
        {isPrimary ? (
          <>
            <View className="flex-row items-center justify-between">
              {tile}
              {arrow}
            </View>
            <View className="-mx-5 min-h-2 grow">{isAvailable && <HeartbeatLine />}</View>
            {labels}
          </>
        ) : (
          <>
            {tile}
            <View className="flex-1">{labels}</View>
            {arrow}
          </>
        )}
      </Pressable>
    </TextScale>
  );
}
