import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { AlertStatus } from '@/components/settings/alert-status';
import { SoundCheckRow } from '@/components/settings/sound-check-row';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { useHasActiveSession } from '@/hooks/use-session';
import { SOUND_CHECK_STAGES, useSoundCheck } from '@/hooks/use-sound-check';
import { t } from '@/translations';

export default function SoundCheckScreen(): ReactNode {
  const { isRunning, getStageStatus, toggleCheck } = useSoundCheck();
  // A sample dose spoken during a code would be a wrong prompt.
  const hasActiveSession = useHasActiveSession();

  return (
    <Screen
      footer={
        <Button
          label={t(isRunning ? 'soundCheck.stop' : 'soundCheck.play')}
          icon={isRunning ? Square : Play}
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
          {SOUND_CHECK_STAGES.map((stage) => (
            <SoundCheckRow key={stage} stage={stage} status={getStageStatus(stage)} />
          ))}
        </RowGroup>
        <AlertStatus />
      </ScrollView>
    </Screen>
  );
}
