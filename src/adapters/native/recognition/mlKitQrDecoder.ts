import BarcodeScanning, { BarcodeFormat } from '@react-native-ml-kit/barcode-scanning';
import type { QrDecoder } from '../../../services/QrDecoder';

export const mlKitQrDecoder: QrDecoder = {
  async decodeQrCodes(photoUri) {
    const barcodes = await BarcodeScanning.scan(photoUri);
    // `value` is null for a binary payload, although its type is string.
    return barcodes.filter(barcode => barcode.format === BarcodeFormat.QR_CODE).map(barcode => barcode.value ?? '');
  },
};
