import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { TFunction } from 'i18next';

import type { MainTimer, PanelVariant } from '@/lib/display/panel';
import { formatTimer } from '@/lib/time';

export const panelFillStyle = tva({
  variants: {
    variant: {
      running: 'bg-panel',
      alert: 'bg-panel-alert',
      pulse: 'bg-panel-rosc',
    } satisfies Record<PanelVariant, string>,
  },
  defaultVariants: { variant: 'running' },
});

export function formatTimerLabel(
  t: TFunction,
  { label, cycleNumber, overdueSec = 0 }: MainTimer,
): string {
  return t(`timer.${label}`, { cycleNumber, overdue: formatTimer(overdueSec) });
}
