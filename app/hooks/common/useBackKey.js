import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { onBackKey } from '../../services/device/backKey';

/** Makes Android's back key go one step back within a screen. With null, the key leaves the screen as usual. */
export function useBackKey(stepBack) {
  const isTaken = useIsFocused() && Boolean(stepBack);
  const onPress = useEffectEvent(() => stepBack?.());
  useEffect(() => (isTaken ? onBackKey(() => onPress()) : undefined), [isTaken]);
}
