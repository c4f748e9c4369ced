import { Linking } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../types/device';

export const device: DeviceInfo = {
  appVersion: getVersion(),
  modelName: getModel(),
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  openSystemSettings: () => Linking.openSettings(),
};
