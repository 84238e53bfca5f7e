// A browser has no secure store. This is localStorage, which outlives the tab, so tokens stay out of it.
export { keyValueStore as secureValues } from './keyValueStore';
