import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeRequestStatus } from '../services/api/requests';
import { messageOf } from '../utils/errors';
import { requestHeadline, requestPeriod } from '../utils/requestText';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { refreshRequests } from './useRequests';

const describe = (request) =>
  `${request.employeeName}\n${requestHeadline(request)}\n${requestPeriod(request)}`;

/** Approving, rejecting and cancelling. The screen draws `<ReasonSheet {...reasonSheet} />`. */
export function useRequestActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [busyId, setBusyId] = useState(null);
  const [asking, setAsking] = useState(null);

  async function send({ id }, status, reason) {
    setBusyId(id);
    try {
      await changeRequestStatus(id, status, reason);
      showToast({ title: t(`requests.actions.${status}.done`) });
      await refreshRequests();
    } catch (error) {
      // Someone else was first: show what they decided.
      if (error.code === 'already_decided') refreshRequests();
      throw error;
    } finally {
      setBusyId(null);
    }
  }

  const wordsFor = (status) => ({
    title: t(`requests.actions.${status}.question`),
    confirmLabel: t(`requests.actions.${status}.confirm`),
    danger: status !== 'approved',
  });

  async function confirmAndSend(request, status) {
    const question = { ...wordsFor(status), message: describe(request), cancelLabel: t('common.notNow') };
    if (!(await confirm(question))) return;
    await send(request, status).catch((error) =>
      showToast({ tone: 'error', title: t(`requests.actions.${status}.failed`), message: messageOf(error) }),
    );
  }

  return {
    busyId,
    approve: (request) => confirmAndSend(request, 'approved'),
    reject: (request) => setAsking({ request, status: 'rejected' }),
    cancel: (request) =>
      request.status === 'approved'
        ? setAsking({ request, status: 'cancelled' })
        : confirmAndSend(request, 'cancelled'),
    reasonSheet: asking && {
      ...wordsFor(asking.status),
      visible: true,
      subtitle: describe(asking.request),
      placeholder: t('requests.actions.reasonHint'),
      onSubmit: (reason) => send(asking.request, asking.status, reason),
      onClose: () => setAsking(null),
    },
  };
}
