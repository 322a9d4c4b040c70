import { AppState, Linking, Platform } from 'react-native';
import { backendUrl } from '../../../build-settings.json';
import type { Services } from '../../services/Services';
import { createHttpBackend } from '../http/createHttpBackend';
import { buildSettings } from './buildSettings';
import { bundledContent } from './bundledContent';
import { cameraPermission } from './camera/cameraPermission';
import { CameraView } from './camera/CameraView';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { DialogDatePicker } from './datePicker/DialogDatePicker';
import { InlineDatePicker } from './datePicker/InlineDatePicker';
import { createConnectivityEvents } from './events/createConnectivityEvents';
import { createDeepLinkEvents } from './events/createDeepLinkEvents';
import { createForegroundEvents } from './events/createForegroundEvents';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { photoPicker } from './photoPicker/photoPicker';
import { createVisionTextRecognizer } from './recognition/createVisionTextRecognizer';
import { mlKitQrDecoder } from './recognition/mlKitQrDecoder';
import { mlKitTextRecognizer } from './recognition/mlKitTextRecognizer';
import NativeScreenBrightness from './specs/NativeScreenBrightness';
import NativeVisionIOS from './specs/NativeVisionIOS';
import { speech } from './speech/speech';
import { deleteDatabase } from './storage/deleteDatabase';
import { openDatabase } from './storage/openDatabase';
import { photoStorage } from './storage/photoStorage';
import { widgetStorage } from './widgetStorage';

export function createNativeServices(): Services {
  return {
    buildSettings,
    bundledContent,
    openDatabase,
    deleteDatabase,
    clock,
    foregroundEvents: createForegroundEvents(AppState),
    connectivityEvents: createConnectivityEvents(),
    deepLinkEvents: createDeepLinkEvents(Linking),
    cameraPermission,
    CameraView,
    DatePicker: Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker,
    photoPicker,
    photoStorage,
    textRecognizer: NativeVisionIOS ? createVisionTextRecognizer(NativeVisionIOS) : mlKitTextRecognizer,
    qrDecoder: NativeVisionIOS ?? mlKitQrDecoder,
    clipboard,
    haptics,
    speech,
    display: NativeScreenBrightness,
    linkOpener,
    widgetStorage,
    backend: backendUrl.trim() === '' ? null : createHttpBackend(backendUrl),
  };
}
