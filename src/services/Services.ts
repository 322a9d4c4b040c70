import type { ComponentType } from 'react';
import type { Backend } from './Backend';
import type { BuildSettings } from './BuildSettings';
import type { BundledContent } from './BundledContent';
import type { CameraPermission, CameraViewProps } from './Camera';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DatePickerProps } from './DatePicker';
import type { Display } from './Display';
import type { EventSource } from './EventSource';
import type { Haptics } from './Haptics';
import type { LinkOpener } from './LinkOpener';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStorage } from './PhotoStorage';
import type { QrDecoder } from './QrDecoder';
import type { Speech } from './Speech';
import type { DatabaseFileName, SqlDriver } from './SqlDriver';
import type { TextRecognizer } from './TextRecognizer';
import type { WidgetStorage } from './WidgetStorage';

/** Everything that touches the device or the network. An entry point builds it, with no I/O, and passes it to `App`. */
export interface Services {
  buildSettings: BuildSettings;
  bundledContent: BundledContent;
  openDatabase: (fileName: DatabaseFileName) => Promise<SqlDriver>;
  /** Deletes a closed database and its journal. Resolves when the file is already missing. */
  deleteDatabase: (fileName: DatabaseFileName) => Promise<void>;
  clock: Clock;
  /** Emits `true` when the app enters the foreground and `false` when it leaves. */
  foregroundEvents: EventSource<boolean>;
  /** Emits whether the device has a network connection: once after subscribing, then on each change. */
  connectivityEvents: EventSource<boolean>;
  /** Emits each URL that opens the app, such as a widget tap. The launch URL is emitted once. */
  deepLinkEvents: EventSource<string>;
  cameraPermission: CameraPermission;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  textRecognizer: TextRecognizer;
  qrDecoder: QrDecoder;
  clipboard: Clipboard;
  haptics: Haptics;
  speech: Speech;
  display: Display;
  linkOpener: LinkOpener;
  widgetStorage: WidgetStorage;
  /** Null in a build with no `backendUrl`. */
  backend: Backend | null;
}
