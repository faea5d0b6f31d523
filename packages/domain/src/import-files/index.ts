export * from './import-error';
export { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from './limits';
export * from './progress';
export * from './quote-text';
export * from './read-files';
