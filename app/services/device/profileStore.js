export { keyValueStore as profileStore } from './keyValueStore';
