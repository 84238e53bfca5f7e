import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { punchEntryForm } from '../../../rules/decisionForms.js';
import { plusDays } from '../../../rules/localTime.js';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { refreshAttendance } from '../../queries/attendance';
import { decidePunch, enterPunch } from '../../services/api/review';
import { toDay } from '../../utils/dates';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useScreenForm } from '../common/useScreenForm';

/** Further back than the last payroll period can reach, a date is more likely a slip of the hand. */
const LONG_AGO_DAYS = 45;

/** Why a date is unlikely to be meant, as a text key and the day that it names. Null for an ordinary one. */
function doubtAbout(date, { joinedOn, leftOn }) {
  if (joinedOn && date < joinedOn) return { why: 'beforeJoining', day: formatFullDay(joinedOn) };
  if (leftOn && date > leftOn) return { why: 'afterLeaving', day: formatFullDay(leftOn) };
  return date < plusDays(toDay(), -LONG_AGO_DAYS) ? { why: 'longAgo', days: LONG_AGO_DAYS } : null;
}

/** Enters a punch on HR's word, or with `punchId` moves that one and accepts it. */
export function usePunchEntry(params) {
  const { employeeId, name, punchId, revision, kind = '', date = '', time = '' } = params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  function isMeant(chosenDate) {
    const doubt = doubtAbout(chosenDate, params);
    if (!doubt || (punchId && chosenDate === date)) return true;
    return confirm({
      title: t('review.entry.unlikely.title', { date: formatFullDay(chosenDate) }),
      message: t(`review.entry.unlikely.${doubt.why}`, { ...doubt, name }),
      confirmLabel: t('review.entry.unlikely.confirm'),
      cancelLabel: t('review.entry.unlikely.cancel'),
    });
  }

  return useScreenForm({
    initialValues: { kind, date, time, reason: '' },
    schema: punchEntryForm,
    async onSubmit({ kind: chosenKind, ...when }) {
      if (!(await isMeant(when.date))) throw new Error(t('review.entry.unlikely.notSaved'));
      try {
        if (punchId) await decidePunch(punchId, { ...when, revision, status: 'accepted' });
        else await enterPunch({ ...when, employeeId, kind: chosenKind });
      } finally {
        // Also after a refusal, so that the punch beneath shows what someone else has made of it.
        await refreshAttendance();
      }
      flashNotice({ title: t(punchId ? 'review.done.correct' : 'review.done.enter') });
      navigation.goBack();
    },
  });
}
