export { FlashList as LongList, useRecyclingState as useRowState } from '@shopify/flash-list';
