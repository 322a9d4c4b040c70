import { Platform } from 'react-native';
import { partnerIds } from '../../../build-settings.json';
import { version } from '../../../package.json';
import type { BuildSettings } from '../../services/BuildSettings';

export const buildSettings: BuildSettings = {
  appVersion: version,
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  partnerIds,
};
