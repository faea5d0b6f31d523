export * from './apply-writes';
export { formatCursors, parseCursors, type TableCursor } from './cursors';
export * from './edit-document';
export * from './endpoints';
export * from './field-versions';
export { copyFields, expandToMergeUnits, isJsonEqual, listChangedFields } from './fields';
export * from './tables';
