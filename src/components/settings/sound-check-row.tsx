import Activity from 'lucide-react-native/icons/activity';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import { useSetting } from '@/hooks/use-app';
import type { SoundCheckStage, StageStatus } from '@/hooks/use-sound-check';
import { t } from '@/translations';

const STAGE_ICONS = { beat: Activity, tone: BellRing, speech: Speech };
const STATUS_TINTS = { off: 'amber', starting: 'neutral', playing: 'blue', failed: 'red' } as const;

interface SoundCheckRowProps {
  stage: SoundCheckStage;
  status: StageStatus | null;
}

export function SoundCheckRow({ stage, status }: SoundCheckRowProps): ReactNode {
  const defaultMode = useSetting('defaultMode');
  const tint = status ? STATUS_TINTS[status] : 'neutral';

  function getDescription(): string | undefined {
    if (status === 'off') return t('soundCheck.settingOff');
    if (status === 'failed') return t(`soundCheck.failure.${stage}`);
    if (stage === 'speech' && defaultMode === 'experienced') return t('soundCheck.guidedOnly');
    return undefined;
  }

  return (
    <Row
      icon={STAGE_ICONS[stage]}
      tint={tint}
      label={t(`soundCheck.stage.${stage}`)}
      description={getDescription()}
    >
      {status && <Badge label={t(`soundCheck.status.${status}`)} tint={tint} />}
    </Row>
  );
}
