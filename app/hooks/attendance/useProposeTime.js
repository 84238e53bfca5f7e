import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { punchEntryForm } from '../../../rules/decisionForms.js';
import { refreshAttendance } from '../../queries/attendance';
import { proposeTime } from '../../services/api/attendance';
import { flashNotice } from '../../utils/toast';
import { useScreenForm } from '../common/useScreenForm';

/** `after` is the wall clock `{date, time}` of the clock-in that a proposed clock-out must follow. */
export function useProposeTime({ kind = '', date = '', after }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const followsClockIn = (time, { parent }) =>
    !time || parent.kind !== 'out' || parent.date !== after?.date || time >= after.time;

  return useScreenForm({
    initialValues: { kind, date, time: '', reason: '' },
    schema: punchEntryForm.shape({
      time: punchEntryForm.fields.time.test(
        'after',
        t('attendance.propose.beforeClockIn', after),
        followsClockIn,
      ),
    }),
    async onSubmit(proposal) {
      await proposeTime(proposal);
      refreshAttendance();
      flashNotice({ title: t('attendance.propose.sent') });
      navigation.goBack();
    },
  });
}
