import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { decideFace, fetchPendingFaces } from '../services/api/faces';
import { messageOf } from '../utils/errors';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { usePagedQuery } from './usePagedQuery';

export function useFaceApproval() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const query = usePagedQuery(['face-references'], fetchPendingFaces);
  const [rejecting, setRejecting] = useState(null);

  async function decide({ id, employeeName }, decision) {
    try {
      await decideFace(id, decision);
      showToast({ title: t(`faces.approval.${decision.status}`, { name: employeeName }) });
    } finally {
      // Also after a refusal, since another administrator may have decided first.
      await queryClient.invalidateQueries({ queryKey: ['face-references'] });
    }
  }

  const approval = useMutation({
    mutationFn: (reference) => decide(reference, { status: 'approved' }),
    onError: (error) => showToast({ tone: 'error', title: messageOf(error) }),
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
