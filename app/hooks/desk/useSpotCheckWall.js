import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useSpotChecks } from '../../queries/review';
import { toDay } from '../../utils/dates';
import { useIsDesk } from '../common/usePane';

const PAIRS_ACROSS = { phone: 2, desk: 4 };

/** A date's accepted punches in rows, each as long as the wall is wide and filled up with nulls. */
export function useSpotCheckWall() {
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const [date, setDate] = useState();
  const [location, setLocation] = useState(null);
  const query = useSpotChecks({ date, locationId: location?.value });
  useLayoutEffect(() => navigation.setOptions({ wide: isDesk }), [navigation, isDesk]);

  const columns = isDesk ? PAIRS_ACROSS.desk : PAIRS_ACROSS.phone;
  const rows = Array.from({ length: Math.ceil(query.items.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (__, column) => query.items[row * columns + column] ?? null),
  );
  return {
    query,
    rows,
    isDesk,
    day: date ?? query.data?.pages[0].date ?? toDay(),
    setDate,
    location,
    setLocation,
    open: ({ id }) => navigation.navigate('PunchDetail', { id }),
  };
}
