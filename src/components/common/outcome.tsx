import type { LucideIcon } from 'lucide-react-native';
import Ambulance from 'lucide-react-native/icons/ambulance';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import type { Tint } from '@/components/ui/variants';
import { formatOutcome } from '@/lib/session/labels';
import type { Outcome } from '@/models/clinical';
import { t } from '@/translations';

const OUTCOME_STYLES: Record<Outcome, { icon: LucideIcon; tint: Tint }> = {
  rosc: { icon: HeartPulse, tint: 'green' },
  stabilized: { icon: CircleCheck, tint: 'green' },
  transferred: { icon: Ambulance, tint: 'blue' },
  terminated: { icon: Square, tint: 'neutral' },
};

interface OutcomeBadgeProps {
  outcome: Outcome | null;
}

export function OutcomeBadge({ outcome }: OutcomeBadgeProps): ReactNode {
  return (
    <Badge
      label={formatOutcome(outcome)}
      tint={outcome ? OUTCOME_STYLES[outcome].tint : 'neutral'}
    />
  );
}

interface OutcomeSheetProps {
  title: string;
  outcomes: Outcome[];
  onSelect: (outcome: Outcome) => void;
  onClose: () => void;
  /** Shown above the outcomes. */
  children?: ReactNode;
}

export function OutcomeSheet({
  title,
  outcomes,
  onSelect,
  onClose,
  children,
}: OutcomeSheetProps): ReactNode {
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} />
      {children}
      <RowGroup>
        {outcomes.map((outcome) => (
          <LinkRow
            key={outcome}
            {...OUTCOME_STYLES[outcome]}
            label={formatOutcome(outcome)}
            description={t(`outcome.${outcome}`)}
            onPress={() => onSelect(outcome)}
          />
        ))}
      </RowGroup>
      <Button label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
