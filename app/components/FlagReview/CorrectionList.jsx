import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import { refreshAttendance } from '../../queries/attendance';
import { usePendingCorrections } from '../../queries/review';
import { decideCorrection } from '../../services/api/review';
import { shortDayOf } from '../../utils/dates';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';
import { AppText, Button, Monogram, Notice, PagedList, Panel, Row, Stack } from '../common';
import { ExportedNotice } from '../Export/ExportedNotice';
import { DecisionSheet } from './DecisionSheet';

const SHARE = { flex: 1 };

function useCorrectionDecision({ id }) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (decision) => decideCorrection(id, decision),
    onSuccess: (reply, { status }) => flashNotice({ title: t(`review.corrections.${status}`) }),
    onSettled: refreshAttendance,
  });
}

function CorrectionCard({ correction, isOpen, onPress }) {
  const { t } = useTranslation();
  const { employeeName: name, kind, date, time, reason, replacesTime } = correction;
  const [declining, setDeclining] = useState(false);
  const { mutate, mutateAsync, isPending, error } = useCorrectionDecision(correction);
  const asked = t(replacesTime ? 'review.corrections.moves' : 'review.corrections.adds', {
    day: shortDayOf(date),
    kind: t(`attendance.kind.${kind}`),
    time,
    replacesTime,
  });

  return (
    <Panel rows selected={isOpen}>
      <Row left={<Monogram name={name} />} title={name} subtitle={asked} onPress={onPress}>
        <AppText variant="detail" color="secondary">
          {t('review.quoted', { words: reason })}
        </AppText>
      </Row>
      <Stack gap="sm" style={{ padding: SPACE.md }}>
        <ExportedNotice from={date} />
        {error && !declining && <Notice tone="error" message={messageOf(error)} />}
        <Stack row gap="sm">
          <Button
            variant="tinted"
            tone="error"
            title={t('review.reject.action')}
            label={t('review.corrections.rejectFor', { name })}
            onPress={() => setDeclining(true)}
            style={SHARE}
          />
          <Button
            title={t('review.corrections.approve')}
            label={t('review.corrections.approveFor', { name })}
            busy={isPending && !declining}
            onPress={() => mutate({ status: 'approved' })}
            style={SHARE}
          />
        </Stack>
        {declining && (
          <DecisionSheet
            action="decline"
            words={{ name }}
            onSubmit={(why) => mutateAsync({ status: 'rejected', reason: why })}
            onClose={() => setDeclining(false)}
          />
        )}
      </Stack>
    </Panel>
  );
}

/** The times that employees ask for. Each opens its person's month in `pane`. */
export function CorrectionList({ pane }) {
  const { t } = useTranslation();
  const query = usePendingCorrections();
  const open = ({ id, employeeId, employeeName, date }) =>
    pane.open({ employeeId, name: employeeName, month: date.slice(0, 7), correctionId: id });
  return (
    <PagedList
      query={query}
      renderItem={(correction) => (
        <CorrectionCard
          // A phone's list hands a card to another item, which must not inherit its error.
          key={correction.id}
          correction={correction}
          isOpen={pane.params?.correctionId === correction.id}
          onPress={() => open(correction)}
        />
      )}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('review.corrections.none'),
        message: t('review.corrections.noneWhy'),
      }}
    />
  );
}
