import { tva } from '@gluestack-ui/utils/nativewind-utils';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Syringe from 'lucide-react-native/icons/syringe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { formatAlgorithms } from '@/lib/session/labels';
import type { ProtocolId } from '@/models/clinical';

const cardStyle = tva({
  slots: {
    card: 'min-h-[132px] basis-0 justify-between rounded-3xl border px-5 py-3.5',
    tile: 'h-11 w-11 items-center justify-center rounded-xl bg-amber-tint',
    title: 'font-extrabold tracking-tight',
    caption: 'font-semibold text-md',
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
      true: { card: 'grow-[4]', title: 'text-4xl' },
      false: { card: 'grow-[3]', title: 'text-3xl' },
    },
  },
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
  const { t } = useTranslation();
  const isAvailable = useApp().content.protocols[protocolId] !== null;
  const variant = isAvailable ? protocolId : 'unavailable';
  const styles = cardStyle({ variant, isPrimary: protocolId === 'acls' });
  const { icon, iconColor, arrowColor } = ICONS[variant];
  const title = formatAlgorithms([protocolId]);
  const caption = t(isAvailable ? `run.caption.${protocolId}` : 'common.protocolUnavailable');

  return (
    <TextScale limit="fixed">
      <Pressable
        aria-label={`${title}. ${caption}`}
        disabled={!isAvailable}
        className={styles.card()}
        onPress={onPress}
      >
        <View className="flex-row items-center justify-between">
          <View className={styles.tile()}>
            <Icon icon={icon} color={iconColor} size={26} />
          </View>
          {arrowColor && <Icon icon={ArrowRight} color={arrowColor} size={26} />}
        </View>
        <View>
          <Text className={styles.title()}>{title}</Text>
          <Text className={styles.caption()}>{caption}</Text>
        </View>
      </Pressable>
    </TextScale>
  );
}
