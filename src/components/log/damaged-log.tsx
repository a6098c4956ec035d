import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { DeleteSessionSheet } from '@/components/common/delete-session-sheet';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCopyText } from '@/hooks/use-copy-text';
import {
  type DamagedSession,
  formatDamagedLog,
  getIntactRows,
  getRecordedResult,
} from '@/lib/report/damaged-session';
import { formatSessionTitle, formatStartTime } from '@/lib/report/session-identity';
import { t } from '@/translations';

import { LogList } from './log-list';
import { PracticeBanner } from './record-banners';

interface FieldProps {
  label: string;
  value: string;
}

function Field({ label, value }: FieldProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="grow">
      <Text className="text-xs text-muted">{label}</Text>
      <Text className="font-bold text-lg">{value}</Text>
    </View>
  );
}

interface DamagedLogProps {
  sessionId: string;
  damaged: DamagedSession;
}

/** Read-only, since a save would replace the stored text with the intact entries alone. */
export function DamagedLog({ sessionId, damaged }: DamagedLogProps): ReactNode {
  const copyText = useCopyText();
  const [isDeleting, setDeleting] = useState(false);
  const rows = useMemo(() => getIntactRows(damaged), [damaged]);
  const { identity, session } = damaged;
  const { duration, outcome } = getRecordedResult(damaged);

  function handleDeleted(): void {
    setDeleting(false);
    router.back();
  }

  const summary = (
    <>
      {identity.isPractice && <PracticeBanner />}
      <Banner text={t('log.damaged.warning')} />
      <Card className="gap-2 px-3.5 py-2.5">
        <View className="flex-row flex-wrap gap-3">
          <Field label={t('summary.outcome')} value={outcome} />
          <Field label={t('summary.duration')} value={duration} />
        </View>
        {session?.note ? (
          <View className="border-t border-line pt-2">
            <Text className="text-xs text-muted">{t('note.label')}</Text>
            <Text className="text-sm">{session.note}</Text>
          </View>
        ) : null}
      </Card>
    </>
  );

  return (
    <Screen
      footer={
        <Button
          label={t('log.copy')}
          icon={Copy}
          variant="primary"
          onPress={() => copyText(formatDamagedLog(damaged))}
        />
      }
    >
      <ScreenHeader title={formatSessionTitle(identity)} subtitle={formatStartTime(identity)}>
        <IconButton
          icon={Trash}
          color="red"
          label={t('deletion.button')}
          onPress={() => setDeleting(true)}
        />
      </ScreenHeader>
      <LogList rows={rows} summary={summary} hint={t('log.damaged.hint', { count: rows.length })} />
      {isDeleting && (
        <DeleteSessionSheet
          sessionId={sessionId}
          identity={identity}
          onDeleted={handleDeleted}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
