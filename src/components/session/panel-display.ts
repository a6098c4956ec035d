import { tva } from '@gluestack-ui/utils/nativewind-utils';

import type { MainTimer, PanelVariant } from '@/lib/display/main-timer';
import { t } from '@/translations';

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

export function formatTimerLabel({ label, cycleNumber }: MainTimer): string {
  return t(`timer.${label}`, { cycleNumber });
}
