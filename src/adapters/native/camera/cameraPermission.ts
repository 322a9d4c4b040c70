import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { CameraPermission } from '../../../services/Camera';

const PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const cameraPermission: CameraPermission = {
  isGranted: async () => (await check(PERMISSION)) === RESULTS.GRANTED,
  requestAccess: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
};
