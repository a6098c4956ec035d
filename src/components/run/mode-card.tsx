import type { ReactNode } from 'react';

import { ModeSwitch } from '@/components/common/mode-switch';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useApp, useSetting } from '@/hooks/use-app';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { isSessionIdle } from '@/lib/session/lifecycle';
import type { Mode } from '@/models/settings';
import { t } from '@/translations';

/** Shows the current mode: that of the running session if there is one, otherwise the default. */
export function ModeCard(): ReactNode {
  const { settingsStore } = useApp();
  const { dispatch } = useSessionActions();
  const defaultMode = useSetting('defaultMode');
  const sessionMode = useSessionValue(({ state }, nowMs) =>
    isSessionIdle(state, nowMs) ? null : state.mode,
  );
  const mode = sessionMode ?? defaultMode;

  function handleChange(nextMode: Mode): void {
    settingsStore.getState().updateSettings({ defaultMode: nextMode });
    if (sessionMode) dispatch({ type: 'set_mode', mode: nextMode });
  }

  return (
    <Card className="gap-2 p-2.5">
      <ModeSwitch mode={mode} size="large" onChange={handleChange} />
      <Text className="text-center text-[13px] leading-4 text-muted">{t(`mode.${mode}`)}</Text>
    </Card>
  );
}
