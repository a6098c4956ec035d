import type { TFunction } from 'i18next';

import type { MainTimer, PanelTone } from '@/lib/rules/panel';
import { formatTimer } from '@/lib/time';

export const PANEL_FILLS: Record<PanelTone, string> = {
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
