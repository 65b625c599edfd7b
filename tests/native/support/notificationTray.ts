import { DeviceEventEmitter, NativeModules } from 'react-native';

/** What the phone does for react-native-notifications, as its patched native code reads. */
export const tray = {
  isAllowed: false,
  willAllow: true,
  shown: new Map(),
  channels: new Map(),
  lastTapped: null,

  tap(fields) {
    tray.lastTapped = fields;
    DeviceEventEmitter.emit('notificationOpened', { notification: fields });
  },
};

NativeModules.RNEventEmitter = { addListener() {}, removeListeners() {} };
NativeModules.RNBridgeModule = {
  isRegisteredForRemoteNotifications: async () => tray.isAllowed,
  requestPermissions() {
    tray.isAllowed = tray.willAllow;
    DeviceEventEmitter.emit(
      tray.isAllowed ? 'remoteNotificationsRegistered' : 'remoteNotificationsRegistrationDenied',
      {}
    );
  },
  setNotificationChannel: ({ channelId, name }) => tray.channels.set(channelId, name),
  postLocalNotification: (fields, id) =>
    tray.shown.set(String(id), JSON.parse(JSON.stringify(fields))),
  cancelLocalNotification: (id) => tray.shown.delete(String(id)),
  removeDeliveredNotifications: (ids) => ids.forEach((id) => tray.shown.delete(id)),
  removeAllDeliveredNotifications: () => tray.shown.clear(),
  finishHandlingAction() {},
  async getInitialNotification() {
    const fields = tray.lastTapped;
    tray.lastTapped = null;
    return fields;
  },
};
