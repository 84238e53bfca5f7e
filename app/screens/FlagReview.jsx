import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListAndDetail, Screen, Segments } from '../components/common';
import { rangeChoice } from '../components/Filters/pickers';
import { BatchButtons, BatchSheet } from '../components/FlagReview/BatchDecisions';
import { CorrectionList } from '../components/FlagReview/CorrectionList';
import { ReviewList } from '../components/FlagReview/ReviewList';
import { READABLE, SPACE } from '../constants/theme';
import { useFlagReview } from '../hooks/desk/useFlagReview';
import { usePane } from '../hooks/common/usePane';
import { reviewCountsQuery } from '../queries/review';
import { AttendanceHistory } from './AttendanceHistory';
import { PunchDetail } from './PunchDetail';

function Punches({ segments, range, navigation }) {
  const { t } = useTranslation();
  const pane = usePane('PunchDetail');
  const review = useFlagReview({ date: range && rangeChoice(range) }, pane);
  const footer =
    review.ticks.ticked.length > 0 ? (
      <BatchButtons review={review} />
    ) : (
      <Button
        large
        variant="outline"
        icon="add"
        title={t('review.entry.title')}
        onPress={() => navigation.navigate('PunchEntryPerson')}
      />
    );
  const vacant = { icon: 'flag-outline', title: t('review.choose'), message: t('review.chooseWhy') };

  return (
    <ListAndDetail pane={pane} Detail={PunchDetail} vacant={vacant}>
      <Screen scroll={false} footer={footer}>
        {segments}
        <ReviewList review={review} pane={pane} />
        <BatchSheet review={review} />
      </Screen>
    </ListAndDetail>
  );
}

function Corrections({ segments }) {
  const { t } = useTranslation();
  const pane = usePane('EmployeeAttendance');
  const vacant = {
    icon: 'create-outline',
    title: t('review.corrections.choose'),
    message: t('review.corrections.chooseWhy'),
  };
  return (
    <ListAndDetail pane={pane} Detail={AttendanceHistory} vacant={vacant}>
      <Screen scroll={false}>
        {segments}
        <CorrectionList pane={pane} />
      </Screen>
    </ListAndDetail>
  );
}

const PARTS = { review: Punches, corrections: Corrections };

/** All of attendance that awaits HR. `range`, which is `{from, to}`, opens it on those dates. */
export function FlagReview({ navigation, route }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState('review');
  const { data: counts } = useQuery(reviewCountsQuery);
  const options = Object.keys(PARTS).map((value) => ({
    value,
    label: [t(`review.parts.${value}`), counts?.[value]].filter(Boolean).join(' · '),
  }));
  const segments = (
    <View style={[READABLE, { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs }]}>
      <Segments options={options} value={shown} onChange={setShown} />
    </View>
  );
  const Part = PARTS[shown];
  return <Part segments={segments} range={route.params?.range} navigation={navigation} />;
}
