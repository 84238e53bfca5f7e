export * from '../system/startError.js';
