import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StoredSession } from '@/components/log/stored-session';

export default function SessionLogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredSession id={id} initialView="log" />;
}
