import initializeSqlite from '@sqlite.org/sqlite-wasm';
import manifest from '../generated/content/manifest.json';
import packUrl from '../generated/content/pack.json?url';
import { version } from '../package.json';
import { createHttpBackend } from '../src/adapters/http/createHttpBackend';
import type { ContentPack } from '../src/domain/content/contentPack';
import type { EventSource } from '../src/services/EventSource';
import type { Services } from '../src/services/Services';
import { BrowserDatePicker } from './adapters/BrowserDatePicker';
import { browserSpeech } from './adapters/browserSpeech';
import { createBrowserLinkOpener } from './adapters/createBrowserLinkOpener';
import { createIndexedDbPhotoStorage } from './adapters/createIndexedDbPhotoStorage';
import { createSampleCameraView } from './adapters/createSampleCameraView';
import { createWasmSqlDriver } from './adapters/createWasmSqlDriver';
import { fileChooserPhotoPicker } from './adapters/fileChooserPhotoPicker';
import { tesseractTextRecognizer } from './adapters/tesseractTextRecognizer';
import { zxingQrDecoder } from './adapters/zxingQrDecoder';
import type { PreviewOptions } from './previewOptions';

export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  const { DB, JsStorageDb } = (await initializeSqlite()).oo1;
  const clockOffsetMs = options.time ? options.time.getTime() - Date.now() : 0;
  const backendMode = options.network === 'offline' ? 'failing' : options.backend;
  return {
    buildSettings: { appVersion: version, platform: 'ios', partnerIds: {} },
    bundledContent: { manifest, loadPack: async () => (await fetch(packUrl)).json() as Promise<ContentPack> },
    async openDatabase(fileName) {
      if (options.database === 'failing') {
        throw new Error(`database=failing rejects openDatabase(${fileName}).`);
      }
      if (options.database === 'stalled') {
        return new Promise(() => {});
      }
      // localStorage is too small for content.db, which each page load installs again.
      return createWasmSqlDriver(fileName === 'user.db' ? new JsStorageDb('local') : new DB(':memory:'));
    },
    async deleteDatabase(fileName) {
      if (fileName === 'user.db') {
        localStorage.clear();
      }
    },
    clock: {
      getTimestamp: () => Date.now() + clockOffsetMs,
      getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
    },
    foregroundEvents: createWindowEventSource(['visibilitychange'], () => !document.hidden),
    connectivityEvents: createWindowEventSource([], () => options.network === 'online'),
    deepLinkEvents: createWindowEventSource(['hashchange'], () => window.location.hash.slice(1)),
    cameraPermission: {
      isGranted: async () => options.camera === 'granted',
      requestAccess: async () => options.camera === 'granted',
    },
    CameraView: createSampleCameraView(options.qr),
    DatePicker: BrowserDatePicker,
    photoPicker:
      options.photos === 'granted' ? fileChooserPhotoPicker : { pickPhotos: async () => ({ status: 'denied' }) },
    photoStorage: await createIndexedDbPhotoStorage(),
    textRecognizer: tesseractTextRecognizer,
    qrDecoder: zxingQrDecoder,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => void navigator.clipboard.writeText(text),
    },
    backend: options.backend === 'none' ? null : createHttpBackend(`/backend/${backendMode}/${clockOffsetMs}`),
    speech: browserSpeech,
    linkOpener: createBrowserLinkOpener(options.network === 'online'),
    haptics: { playEffect: effect => console.info('haptics.playEffect', effect) },
    display: { setMaxBrightness: isEnabled => console.info('display.setMaxBrightness', isEnabled) },
    widgetStorage: {
      writeSnapshot: snapshot => console.info('widgetStorage.writeSnapshot', snapshot),
      deleteSnapshot: () => console.info('widgetStorage.deleteSnapshot'),
    },
  };
}

/** Emits `getValue()` once after subscribing, and again on each of the window's `eventNames`. */
function createWindowEventSource<Value>(eventNames: string[], getValue: () => Value): EventSource<Value> {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const emitValue = () => listener(getValue());
      eventNames.forEach(name => window.addEventListener(name, emitValue, { signal: controller.signal }));
      queueMicrotask(emitValue);
      return () => controller.abort();
    },
  };
}
