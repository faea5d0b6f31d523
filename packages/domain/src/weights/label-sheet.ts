import { createQrCodeSvg } from '../common/qr-code';
import type { WeightUnit } from '../common/units';
import { formatWeightCode } from './weight-code';

const SHEET_STYLE = `
  @page { margin: 12mm; }
  body { margin: 0; font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  figure { display: inline-block; box-sizing: border-box; width: 43mm; margin: 1mm; padding: 2mm;
    border: 0.3mm dashed #888; border-radius: 3mm; text-align: center; break-inside: avoid; }
  svg { display: block; width: 100%; }
  figcaption { font-size: 7mm; font-weight: 700; }`;

/** Returns a weight's QR code as SVG, with the error correction that tolerates most scratches. */
export function createWeightCodeSvg(weight: number, unit: WeightUnit): string {
  return createQrCodeSvg(formatWeightCode(weight, unit), 'H');
}

/** Returns a printable HTML document with `copyCount` labels for each of `weights`. */
export function createLabelSheetHtml(
  weights: readonly number[],
  unit: WeightUnit,
  copyCount: number,
): string {
  const labels = weights.map((weight) => {
    const caption = `<figcaption>${formatWeightCode(weight, unit)}</figcaption>`;
    return `<figure>${createWeightCodeSvg(weight, unit)}${caption}</figure>`.repeat(copyCount);
  });
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Weight labels</title><style>${SHEET_STYLE}</style></head>
<body>${labels.join('')}</body>
</html>`;
}
