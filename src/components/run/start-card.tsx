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

const CARD_STYLES = {
  acls: {
    icon: HeartPulse,
    card: 'border-brand bg-brand',
    tile: 'bg-on-brand/20',
    iconColor: 'on-brand',
    arrowColor: 'on-brand',
    title: 'text-on-brand',
    caption: 'text-on-brand',
  },
  anaphylaxis: {
    icon: Syringe,
    card: 'border-line bg-card',
    tile: 'bg-amber-tint',
    iconColor: 'amber',
    arrowColor: 'ink',
    title: 'text-ink',
    caption: 'text-muted',
  },
  unavailable: {
    icon: TriangleAlert,
    card: 'border-line bg-well',
    tile: 'bg-amber-tint',
    iconColor: 'amber',
    arrowColor: null,
    title: 'text-muted',
    caption: 'text-amber',
  },
} as const;

interface StartCardProps {
  protocolId: ProtocolId;
  onPress: () => void;
}

export function StartCard({ protocolId, onPress }: StartCardProps): ReactNode {
  const { t } = useTranslation();
  const isAvailable = useApp().content.protocols[protocolId] !== null;
  const styles = CARD_STYLES[isAvailable ? protocolId : 'unavailable'];
  const title = formatAlgorithms([protocolId]);
  const caption = t(isAvailable ? `run.caption.${protocolId}` : 'common.protocolUnavailable');
  const isPrimary = protocolId === 'acls';

  return (
    <TextScale limit="fixed">
      <Pressable
        aria-label={`${title}. ${caption}`}
        disabled={!isAvailable}
        className={`min-h-[132px] basis-0 justify-between rounded-3xl border px-5 py-3.5 ${isPrimary ? 'grow-[4]' : 'grow-[3]'} ${styles.card}`}
        onPress={onPress}
      >
        <View className="flex-row items-center justify-between">
          <View className={`h-11 w-11 items-center justify-center rounded-xl ${styles.tile}`}>
            <Icon icon={styles.icon} color={styles.iconColor} size={26} />
          </View>
          {styles.arrowColor && <Icon icon={ArrowRight} color={styles.arrowColor} size={26} />}
        </View>
        <View>
          <Text
            className={`font-extrabold tracking-tight ${isPrimary ? 'text-4xl' : 'text-3xl'} ${styles.title}`}
          >
            {title}
          </Text>
          <Text className={`font-semibold text-md ${styles.caption}`}>{caption}</Text>
        </View>
      </Pressable>
    </TextScale>
  );
}
