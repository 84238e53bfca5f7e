export { findPackageFile } from '../../../scripts/face-models/weightFiles.js';
