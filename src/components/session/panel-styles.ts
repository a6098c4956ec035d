import type { PanelTone } from '@/lib/rules/panel';

export const PANEL_FILLS: Record<PanelTone, string> = {
  running: 'bg-panel',
  alert: 'bg-panel-alert',
  pulse: 'bg-panel-rosc',
};
