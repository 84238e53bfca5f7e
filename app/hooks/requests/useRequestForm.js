import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '../../../rules/calendarForms.js';
import { measureRequest } from '../../../rules/requestChecks.js';
import { requestForm } from '../../../rules/requestForms.js';
import { useCalendar } from '../../queries/calendar';
import { refreshRequests, useLeaveBalance } from '../../queries/requests';
import { uploadFile } from '../../services/api/client';
import { submitRequest } from '../../services/api/requests';
import { toDay } from '../../utils/dates';
import { flashNotice } from '../../utils/toast';
import { useForm } from '../common/useForm';
import { useDraftActions } from './useRequestDrafts';
import { useLeaveGuard } from '../common/useScreenForm';

const BLANK = {
  sick: () => ({ startDate: toDay(), endDate: toDay(), note: '', attachmentKey: null }),
  leave: () => ({ leaveType: 'annual', startDate: '', endDate: '', note: '' }),
  overtime: () => ({ startDate: toDay(), startTime: '', endTime: '', note: '' }),
};

const PERIOD_FIELDS = ['startDate', 'endDate', 'startTime', 'endTime'];

const FILE_REFUSALS = [413, 415, 422];

/** A file goes up once, so that a second try sends the very same request and the server knows it for one. */
function useUploadOnce() {
  const keys = useRef(new WeakMap());
  return async (file) => {
    try {
      if (!keys.current.has(file)) keys.current.set(file, await uploadFile(file));
      return keys.current.get(file);
    } catch (error) {
      if (FILE_REFUSALS.includes(error.status)) error.fields = { attachmentKey: error.message };
      throw error;
    }
  };
}

/** The form for a new request of `type`, or for an opened `draft`. */
export function useRequestForm(type, draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDraftActions();
  const upload = useUploadOnce();
  const calendar = useCalendar(type === 'leave').data;
  const balanceQuery = useLeaveBalance(type === 'leave');
  // A draft may have been sent already, with the reply lost. Only the server knows whether it reserves its own days.
  const balance = draft ? undefined : balanceQuery.data;
  const [finished, setFinished] = useState(false);
  const [savingDraft, setSavingDraft] = useState(false);
  const [initialValues] = useState(() => ({
    ...BLANK[type](),
    ...draft?.fields,
    ...(draft?.file && { attachmentKey: draft.file }),
  }));

  const form = useForm({
    initialValues,
    schema: useMemo(() => requestForm(type, { calendar, balance }), [type, calendar, balance]),
    linkedFields: PERIOD_FIELDS,
    async onSubmit({ attachmentKey: file, ...fields }) {
      try {
        await submitRequest({ type, ...fields, ...(file && { attachmentKey: await upload(file) }) });
        flashNotice({ title: t('requests.form.sent') });
      } catch (error) {
        if (error.code !== 'already_submitted') throw error;
        flashNotice({ title: error.message });
      }
      if (draft) await drafts.remove(draft.id);
      setFinished(true);
      refreshRequests();
    },
  });

  useLeaveGuard(form.dirty && !finished);
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return {
    form,
    balanceQuery,
    measures: measureRequest(type, form.values, calendar),
    savingDraft,
    /** An end date that would be left behind follows the start, which suits the usual one-day request. */
    onStartDate(startDate) {
      if (!isCalendarDate(startDate) || form.values.endDate >= startDate) return;
      form.setFieldTouched('endDate', true, false);
      form.setValues({ ...form.values, startDate, endDate: startDate });
    },
    async saveDraft() {
      const { attachmentKey: file, ...fields } = form.values;
      setSavingDraft(true);
      if (await drafts.save({ id: draft?.id, type, fields, file })) setFinished(true);
      else setSavingDraft(false);
    },
    async discardDraft() {
      if (await drafts.discard(draft.id)) setFinished(true);
    },
  };
}
