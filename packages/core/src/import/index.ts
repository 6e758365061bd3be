export * from './merge-imported-entry';
export * from './parse-import-file';
export { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from './source-row';
