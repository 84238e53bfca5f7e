import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast';

/** Gives the function that ends a decision: it says so, and goes back to lists that show the change. */
export function useSettleReview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (action, screensBack = 1) => {
    queryClient.invalidateQueries({ queryKey: ['attendance'] });
    showToast({ title: t(`review.done.${action}`) });
    navigation.pop(screensBack);
  };
}
