import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { colors } from '@/ui/tokens';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');
const SIZE = 1024;

/** A squatting figure inside the corners of a viewfinder, centered on the canvas. */
function drawMark(color: string, scale: number): string {
  const corners = [0, 90, 180, 270].map(
    (angle) =>
      `<path d="M-330-190v-70a70 70 0 0 1 70-70h70" stroke-width="44" transform="rotate(${angle})"/>`,
  );
  return `
    <g transform="translate(${SIZE / 2} ${SIZE / 2}) scale(${scale})" fill="none" stroke="${color}"
       stroke-linecap="round" stroke-linejoin="round">
      ${corners.join('')}
      <circle cx="22" cy="-188" r="56" fill="${color}" stroke="none"/>
      <path d="M-22-72-112 68" stroke-width="96"/>
      <path d="M-112 72 48 92-22 222h62" stroke-width="70"/>
      <path d="M-14-80 190-68" stroke-width="56"/>
    </g>`;
}

function writePng(fileName: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), new Resvg(svg).render().asPng());
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writePng(
  'icon.png',
  `<rect width="100%" height="100%" fill="${colors.accent}"/>${drawMark(colors.textOnColor, 1.05)}`,
);
// Android masks the foreground to a circle of 66/108 of the canvas.
writePng('adaptive-icon.png', drawMark(colors.textOnColor, 0.66));
writePng('splash-icon.png', drawMark(colors.accent, 1));
