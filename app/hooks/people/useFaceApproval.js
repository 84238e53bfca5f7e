import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { settleFace, usePendingFaces } from '../../queries/faces';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';

export function useFaceApproval() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = usePendingFaces();
  const [rejecting, setRejecting] = useState(null);

  async function decide({ id, employeeName }, decision) {
    await settleFace(id, decision);
    flashNotice({ title: t(`faces.approval.${decision.status}`, { name: employeeName }) });
  }

  const approval = useMutation({
    mutationFn: (reference) => decide(reference, { status: 'approved' }),
    onError: (error) => flashNotice({ tone: 'error', title: messageOf(error) }),
  });

  return {
    query,
    approvingId: approval.isPending ? approval.variables.id : null,
    async approve(reference) {
      const doubt = reference.lookAlike && {
        title: t('faces.approval.lookAlike', { name: reference.lookAlike.fullName }),
        message: t('faces.approval.lookAlikeAdvice'),
        confirmLabel: t('faces.approval.approveAnyway'),
      };
      if (!doubt || (await confirm(doubt))) approval.mutate(reference);
    },
    rejecting,
    setRejecting,
    reject: (reason) => decide(rejecting, { status: 'rejected', reason }),
  };
}
