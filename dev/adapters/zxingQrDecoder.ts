import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { QrDecoder } from '../../src/services/QrDecoder';

prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export const zxingQrDecoder: QrDecoder = {
  async decodeQrCodes(photoUri) {
    const results = await readBarcodes(await (await fetch(photoUri)).blob(), { formats: ['QRCode'] });
    return results.map(result => (result.contentType === 'Binary' ? '' : result.text));
  },
};
