// For small, non-secret values. On the web this is localStorage, which all tabs share.
export { default as keyValueStore } from '@react-native-async-storage/async-storage';
