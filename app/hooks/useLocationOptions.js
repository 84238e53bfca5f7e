export { useLocationOptions } from '../queries/places';
