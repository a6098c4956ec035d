import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { MODE_LABELS } from '@/lib/session/labels';
import { type Mode, modeSchema } from '@/models/settings';
import { t } from '@/translations';

const OPTIONS = modeSchema.options.map((value) => ({ value, label: MODE_LABELS[value] }));

interface ModeSwitchProps {
  mode: Mode;
  size: 'small' | 'large';
  onChange: (mode: Mode) => void;
}

export function ModeSwitch({ mode, size, onChange }: ModeSwitchProps): ReactNode {
  return (
    <SegmentedControl
      label={t('mode.label')}
      options={OPTIONS}
      value={mode}
      size={size}
      onChange={onChange}
    />
  );
}
