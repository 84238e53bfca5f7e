export * from '../system/durableFiles.js';
