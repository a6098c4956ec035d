import Activity from 'lucide-react-native/icons/activity';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Play from 'lucide-react-native/icons/play';
import Speech from 'lucide-react-native/icons/speech';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { AlertStatus } from '@/components/settings/alert-status';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useHasActiveSession } from '@/hooks/use-session';
import { SOUND_CHECK_STAGES, useSoundCheck } from '@/hooks/use-sound-check';

const STAGE_ICONS = { beat: Activity, tone: BellRing, speech: Speech };

export default function SoundCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { stage, toggleCheck } = useSoundCheck();
  // A sample dose spoken during a code would be a wrong prompt.
  const hasActiveSession = useHasActiveSession();

  return (
    <Screen
      footer={
        <Button
          label={t(stage ? 'soundCheck.stop' : 'soundCheck.play')}
          icon={stage ? Square : Play}
          variant="primary"
          disabled={hasActiveSession}
          onPress={toggleCheck}
        />
      }
    >
      <ScreenHeader title={t('soundCheck.title')} />
      <ScrollView contentContainerClassName="w-full max-w-[592px] gap-4 self-center px-4 pb-4">
        {hasActiveSession && <Banner text={t('soundCheck.sessionOpen')} />}
        <RowGroup title={t('soundCheck.stagesGroup')}>
          {SOUND_CHECK_STAGES.map((name) => (
            <Row
              key={name}
              icon={STAGE_ICONS[name]}
              tint={name === stage ? 'blue' : 'neutral'}
              label={t(`soundCheck.stage.${name}`)}
            >
              {name === stage && <Badge label={t('soundCheck.playing')} tint="blue" />}
            </Row>
          ))}
        </RowGroup>
        <AlertStatus />
      </ScrollView>
    </Screen>
  );
}
