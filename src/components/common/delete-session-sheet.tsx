import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '@/hooks/use-app';

import { ConfirmSheet } from './confirm-sheet';

interface DeleteSessionSheetProps {
  sessionId: string;
  /** Names the session in the question. */
  sessionLabel: string;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteSessionSheet({
  sessionId,
  sessionLabel,
  onDeleted,
  onCancel,
}: DeleteSessionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { historyStore, storageStore, toastStore } = useApp();

  function handleConfirm(): void {
    historyStore.getState().deleteSession(sessionId);
    toastStore
      .getState()
      .showToast(storageStore.getState().isFailing ? 'saveFailed' : 'sessionDeleted');
    onDeleted();
  }

  return (
    <ConfirmSheet
      icon={Trash}
      variant="danger"
      title={t('deletion.title')}
      description={t('deletion.description', { sessionLabel })}
      confirmLabel={t('deletion.confirm')}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
