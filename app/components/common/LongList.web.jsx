import { FlatList } from 'react-native';

const CARDS_ON_A_PHONE = 6;

/** In a browser FlashList lays the page out again for every few rows, before it shows the first. */
export const LongList = ({ maintainVisibleContentPosition, ...list }) => (
  <FlatList initialNumToRender={CARDS_ON_A_PHONE} maxToRenderPerBatch={4} windowSize={5} {...list} />
);
