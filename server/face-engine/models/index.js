export { verifyModels as verifyWeightFiles } from '../modelFiles.js';
