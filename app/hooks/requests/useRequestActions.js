import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { readRequestAfresh, refreshRequests } from '../../queries/requests';
import { changeLeaveDay, changeRequestStatus } from '../../services/api/requests';
import { messageOf } from '../../utils/errors';
import { requestFindings } from '../../utils/requestFindings';
import { requestHeadline, requestPeriod } from '../../utils/requestText';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';

const describe = (request) =>
  `${request.employeeName}\n${requestHeadline(request)}\n${requestPeriod(request)}`;

/** Deciding, cancelling, and changing a day of leave. The screen draws `<ReasonSheet {...reasonSheet} />`. */
export function useRequestActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [busyId, setBusyId] = useState(null);
  const [asking, setAsking] = useState(null);

  async function whileBusy({ id }, work) {
    setBusyId(id);
    try {
      return await work();
    } catch (error) {
      // It changed meanwhile: show how it now stands.
      if (error.status === 409) refreshRequests();
      throw error;
    } finally {
      setBusyId(null);
    }
  }

  /** `words` is the path of an action's texts. */
  const perform = (request, words, send) =>
    whileBusy(request, async () => {
      await send();
      flashNotice({ title: t(`${words}.done`) });
      await refreshRequests();
    });

  const questionIn = (words) => ({ title: t(`${words}.question`), confirmLabel: t(`${words}.confirm`) });

  async function confirmAndSend(request, status, { message = describe(request), days } = {}) {
    const words = `requests.actions.${status}`;
    const question = { ...questionIn(words), message, danger: status !== 'approved' };
    if (await confirm({ ...question, cancelLabel: t('common.notNow') }))
      await perform(request, words, () => changeRequestStatus(request.id, { status, days }));
  }

  const reportFailure = (status) => (error) =>
    flashNotice({ tone: 'error', title: t(`requests.actions.${status}.failed`), message: messageOf(error) });

  /** The question is asked about the request as it stands now, and the server holds the approval to that count. */
  async function approve(listed) {
    const request = await whileBusy(listed, () => readRequestAfresh(listed.id));
    const findings = requestFindings(request).map(({ text }) => text);
    const message = [describe(request), findings.join('\n')].filter(Boolean).join('\n\n');
    await confirmAndSend(request, 'approved', { message, days: request.days });
  }

  function askWhy(request, words, { send, ...sheet }) {
    const onSubmit = (reason) => perform(request, words, () => send(reason));
    setAsking({ ...questionIn(words), subtitle: describe(request), onSubmit, ...sheet });
  }

  const decideWithReason = (request, status) =>
    askWhy(request, `requests.actions.${status}`, {
      danger: true,
      send: (reason) => changeRequestStatus(request.id, { status, reason }),
    });

  return {
    busyId,
    approve: (request) => approve(request).catch(reportFailure('approved')),
    reject: (request) => decideWithReason(request, 'rejected'),
    cancel: (request) =>
      request.status === 'approved'
        ? decideWithReason(request, 'cancelled')
        : confirmAndSend(request, 'cancelled').catch(reportFailure('cancelled')),
    changeDay: (request, { date, charged }) =>
      askWhy(request, `requests.leaveDays.${charged ? 'giveBack' : 'charge'}`, {
        subtitle: `${request.employeeName}\n${formatFullDay(date)}`,
        send: (reason) => changeLeaveDay(request.id, { date, charged: !charged, reason }),
      }),
    reasonSheet: asking && {
      ...asking,
      visible: true,
      placeholder: t('requests.actions.reasonHint'),
      onClose: () => setAsking(null),
    },
  };
}
