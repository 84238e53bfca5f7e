import { useFocusEffect } from '@react-navigation/native';
import { blockScreenshots } from '../services/device/screenPrivacy';

/** Blocks screenshots while this screen is the one on show. */
export const useNoScreenshots = () => useFocusEffect(blockScreenshots);
