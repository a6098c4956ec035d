import type { TFunction } from 'i18next';

import type { MainTimer, PanelVariant } from '@/lib/display/panel';
import { formatTimer } from '@/lib/time';

export const PANEL_FILLS: Record<PanelVariant, string> = {
  running: 'bg-panel',
  alert: 'bg-panel-alert',
  pulse: 'bg-panel-rosc',
};

export function formatTimerLabel(
  t: TFunction,
  { label, cycleNumber, overdueSec = 0 }: MainTimer,
): string {
  return t(`timer.${label}`, { cycleNumber, overdue: formatTimer(overdueSec) });
}
