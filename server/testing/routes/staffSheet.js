import { formWithFile } from '../apiClient.js';
import { HR } from '../sampleKit.js';
import { csv } from '../sheets.js';
import { newEmployee } from './employees.js';

export const SAMPLES = {
  'POST /employees/import': [HR, () => ({ body: formWithFile(csv([newEmployee()])) })],
  'GET /employees/import/template': [HR, () => ({})],
};
