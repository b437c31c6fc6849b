import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { RecordingNotificationManager } from 'react-native-audio-api';

const NOTICE_ID = 'recording';

/** The notification that says that the microphone is in use. */
type RecordingNotice = { show(ideaName: string): Promise<void>; hide(): Promise<void> };

/** It adds the microphone type to the foreground service. Without that, background input is zeros. */
function createAndroidNotice(): RecordingNotice {
  return {
    show: (ideaName) =>
      RecordingNotificationManager.show({
        title: 'Recording',
        contentText: ideaName,
        pauseActionTitle: 'Stop and save',
        usesChronometer: true,
      }),
    hide: () => RecordingNotificationManager.hide(),
  };
}

function createIosNotice(): RecordingNotice {
  let isShown = false;
  // iOS asks before it presents a notification of the foreground app, which can be after `hide`.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: isShown,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    async show(ideaName) {
      isShown = true;
      // Provisional permission is granted without a prompt, and its notifications are silent.
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowProvisional: true },
      });
      await Notifications.scheduleNotificationAsync({
        identifier: NOTICE_ID,
        content: { title: 'Recording', body: ideaName, sound: false },
        trigger: null,
      });
    },
    async hide() {
      isShown = false;
      await Notifications.dismissNotificationAsync(NOTICE_ID);
    },
  };
}

export function createRecordingNotice(): RecordingNotice {
  return Platform.OS === 'android' ? createAndroidNotice() : createIosNotice();
}
