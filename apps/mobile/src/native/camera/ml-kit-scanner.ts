import type { BarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

/** Android only. The package is not linked on iOS, where importing it throws. */
export async function createMlKitScanner(): Promise<BarcodeScanner> {
  const { createBarcodeScanner } = await import('react-native-vision-camera-barcode-scanner');
  return createBarcodeScanner({ barcodeFormats: ['qr-code', 'data-matrix'] });
}
