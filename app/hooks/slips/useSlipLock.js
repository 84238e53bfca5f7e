import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askForScreenLock } from '../../services/device/screenLock';
import { useInForeground } from '../common/useInForeground';
import { useFocusEffect } from '@react-navigation/native';
import { blockScreenshots } from '../../services/device/screenPrivacy';

/**
 * Opens once the person has proved who they are, and locks again when the screen or the app is left.
 * `state` is asking, confirmed, cancelled, failed or no_lock. In a browser `ask` is null: call `unlock` instead.
 */
export function useSlipLock() {
  const { t } = useTranslation();
  const onShow = useInForeground();
  const [state, setState] = useState('asking');
  useNoScreenshots();

  // Only a change locks, since Android's passcode screen itself sends the app to the background.
  const [wasOnShow, setWasOnShow] = useState(onShow);
  if (wasOnShow !== onShow) {
    setWasOnShow(onShow);
    if (!onShow && state === 'confirmed') setState('cancelled');
  }

  const prompt = useCallback(
    () => askForScreenLock?.(t('slips.lock.prompt')).then(setState, () => setState('failed')),
    [t],
  );
  useEffect(() => void prompt(), [prompt]);

  function ask() {
    setState('asking');
    prompt();
  }

  return {
    state,
    isOpen: state === 'confirmed' && onShow,
    ask: askForScreenLock && ask,
    unlock: () => setState('confirmed'),
  };
}

/** Blocks screenshots while this screen is the one on show. */
export const useNoScreenshots = () => useFocusEffect(blockScreenshots);
