import { useTranslation } from 'react-i18next';
import { Button, PagedList, Screen } from '../components/common';
import { ReviewCard } from '../components/FlagReview/ReviewCard';
import { useReviewItems } from '../hooks/useReviewItems';

export function FlagReview({ navigation }) {
  const { t } = useTranslation();
  const query = useReviewItems();
  const open = ({ record, type }) => navigation.navigate('PunchDetail', { id: record.id, reviewType: type });

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          large
          variant="outline"
          icon="add"
          title={t('review.entry.title')}
          onPress={() => navigation.navigate('PunchEntryPerson')}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(item) => <ReviewCard item={item} onPress={() => open(item)} />}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('review.empty.title'),
          message: t('review.empty.message'),
        }}
      />
    </Screen>
  );
}
