import { renderSVG } from 'uqr';

/** ISO/IEC 18004 requires a margin of four modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** `H` corrects the scratches of a printed label, and `M` keeps a long text coarse on a screen. */
export function createQrCodeSvg(text: string, errorCorrection: 'M' | 'H'): string {
  return renderSVG(text, { ecc: errorCorrection, border: QUIET_ZONE_MODULE_COUNT });
}
