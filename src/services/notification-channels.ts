import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

// Android fixes a channel's sound when it is created, so each sound setting has its own channel.
const AUDIBLE_CHANNEL_ID = 'reminders-audible';
const SILENT_CHANNEL_ID = 'reminders-silent';

export function getChannelId(isAudible: boolean): string {
  return isAudible ? AUDIBLE_CHANNEL_ID : SILENT_CHANNEL_ID;
}

export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const sharedOptions = {
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    showBadge: false,
  };
  await setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, {
    ...sharedOptions,
    name: 'Reminders',
    // The alarm stream has its own volume, apart from the ringer's.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
  await setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    ...sharedOptions,
    name: 'Reminders without sound',
    sound: null,
  });
}
