import { FlatList } from 'react-native';

/** In a browser FlashList lays the page out again for every few rows, before it shows the first. */
export const LongList = ({ maintainVisibleContentPosition, ...list }) => (
  <FlatList maxToRenderPerBatch={4} windowSize={5} {...list} />
);
