export { readyFaceCheck } from './gallerySync.js';
