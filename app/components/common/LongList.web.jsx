import { useState } from 'react';
import { FlatList } from 'react-native';

const CARDS_ON_A_PHONE = 6;

/** A phone's list reuses a row for another item, and resets this state when it does. Here no row is reused. */
export const useRowState = (initial) => useState(initial);

/** In a browser FlashList lays the page out again for every few rows, before it shows the first. */
export const LongList = ({
  maintainVisibleContentPosition,
  initialNumToRender = CARDS_ON_A_PHONE,
  ...list
}) => <FlatList initialNumToRender={initialNumToRender} maxToRenderPerBatch={4} windowSize={5} {...list} />;
