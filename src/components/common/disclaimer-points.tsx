import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { t } from '@/translations';

const POINTS = [
  { name: 'judgment', icon: Stethoscope },
  { name: 'adults', icon: User },
  { name: 'protocols', icon: BookOpen },
  { name: 'privacy', icon: Lock },
] as const;

export function DisclaimerPoints(): ReactNode {
  return (
    <RowGroup>
      {POINTS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          label={t(`disclaimer.${name}.title`)}
          description={t(`disclaimer.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}
