import { HR } from '../sampleKit.js';
import { addEmployee } from './employees.js';

export const SAMPLES = {
  'GET /rollout': [HR, () => ({})],
  'POST /employees/sign-in-codes': [HR, async (world) => (await addEmployee(world)) && {}],
};
