import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createTestDisk } from './createTestDisk';
import { smallBundledContent } from './smallBundledContent';

/** 10:00 on Saturday 9 January 2027 in China. */
export const START_TIMESTAMP = Date.parse('2027-01-09T02:00:00Z');

/** `Services` on real SQLite, with a fake device that tests can inspect and change. */
export function createTestServices(overrides = {}) {
  const disk = createTestDisk();
  return {
    disk,
    buildSettings: { appVersion: '1.0.0', platform: 'ios', partnerIds: {} },
    bundledContent: smallBundledContent,
    openDatabase: disk.openDatabase,
    deleteDatabase: disk.deleteDatabase,
    clock: createFakeClock(),
    foregroundEvents: createFakeEventSource(),
    connectivityEvents: createFakeEventSource(),
    deepLinkEvents: createFakeEventSource(),
    cameraPermission: { isGranted: jest.fn(async () => true), requestAccess: jest.fn(async () => true) },
    CameraView: FakeCameraView,
    DatePicker: props => <View testID="date-picker" {...props} />,
    photoPicker: { pickPhotos: jest.fn(async () => ({ status: 'picked', photoUris: ['file:///picked.jpg'] })) },
    photoStorage: createFakePhotoStorage(),
    textRecognizer: { recognizeLines: jest.fn() },
    qrDecoder: { decodeQrCodes: jest.fn(async () => []) },
    clipboard: { readText: jest.fn(async () => ''), writeText: jest.fn() },
    haptics: { playEffect: jest.fn() },
    speech: { speakMandarin: jest.fn(async () => 'started'), stopSpeaking: jest.fn() },
    display: { setMaxBrightness: jest.fn() },
    linkOpener: {
      openUrl: jest.fn(async () => true),
      canOpenUrl: jest.fn(async () => false),
      openInAppBrowser: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => true),
    },
    widgetStorage: { writeSnapshot: jest.fn(), deleteSnapshot: jest.fn() },
    backend: null,
    ...overrides,
  };
}

function createFakeClock() {
  const clock = {
    timestamp: START_TIMESTAMP,
    utcOffsetMinutes: 480,
    getTimestamp: () => clock.timestamp,
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
  };
  return clock;
}

function createFakeEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: event => [...listeners].forEach(listener => listener(event)),
  };
}

function createFakePhotoStorage() {
  const fileNames = new Set();
  let importCount = 0;
  return {
    importPhoto: jest.fn(async () => {
      const fileName = `photo-${++importCount}.jpg`;
      fileNames.add(fileName);
      return fileName;
    }),
    getPhotoUri: fileName => `file:///photos/${fileName}`,
    listFileNames: async () => [...fileNames],
    deletePhoto: async fileName => void fileNames.delete(fileName),
    deleteTemporaryImages: jest.fn(async () => {}),
  };
}

function FakeCameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///captured.jpg' }));
  return <View testID="camera" {...props} />;
}
