import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/use-app';
import {
  formatSessionTitle,
  formatStartTime,
  type SessionIdentity,
} from '@/lib/report/session-identity';
import { t } from '@/translations';

import { ConfirmSheet } from './confirm-sheet';

interface DeleteSessionSheetProps {
  sessionId: string;
  /** Null for an unreadable record. */
  identity: SessionIdentity | null;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteSessionSheet({
  sessionId,
  identity,
  onDeleted,
  onCancel,
}: DeleteSessionSheetProps): ReactNode {
  const { historyStore, toastStore } = useApp();

  function getSessionLabel(): string {
    if (!identity) return t('log.unreadable.title');
    const label = `${formatSessionTitle(identity)}, ${formatStartTime(identity)}`;
    return identity.isPractice ? `${t('common.practice')}: ${label}` : label;
  }

  function handleConfirm(): void {
    const isDeleted = historyStore.getState().deleteSession(sessionId);
    toastStore.getState().showToast(isDeleted ? 'sessionDeleted' : 'deleteFailed');
    onDeleted();
  }

  return (
    <ConfirmSheet
      icon={Trash}
      variant="danger"
      title={t('deletion.title')}
      description={t('deletion.description', { sessionLabel: getSessionLabel() })}
      confirmLabel={t('deletion.confirm')}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
