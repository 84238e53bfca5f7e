export { useFreshProfile } from '../queries/employees';
