export * from './apply-writes';
export { copyChanges, isEntryChange } from './changes';
export { formatCursors, parseCursors, type TableCursor } from './cursors';
export * from './edit-document';
export * from './endpoints';
export * from './field-versions';
export { copyFields, expandToMergeUnits, isJsonEqual, listChangedFields } from './fields';
export * from './tables';
