export { Sheet } from './sheet';
export { SheetHost } from './sheet-host';
