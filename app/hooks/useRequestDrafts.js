import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { discardDraft, listDrafts, openDraft, saveDraft } from '../services/drafts/requestDrafts';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { useEmployee } from './useEmployee';

/** The signed-in employee's drafts on this phone, each shaped like a request. */
export function useDraftList() {
  const { id: employeeId } = useEmployee();
  const { data = [] } = useQuery({ queryKey: ['drafts', employeeId], queryFn: () => listDrafts(employeeId) });
  return data.map(({ id, type, fields }) => ({ ...fields, id, type, status: 'draft' }));
}

/** Read once, when its form opens. */
export function useDraft(id) {
  const { id: employeeId } = useEmployee();
  return useQuery({
    queryKey: ['draft', id],
    queryFn: () => openDraft(employeeId, id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** `save` and `discard` say how it went, and give true when it is done. */
export function useDraftActions() {
  const { t } = useTranslation();
  const { id: employeeId } = useEmployee();
  const queryClient = useQueryClient();
  const confirm = useConfirm();

  const write = (work) =>
    work
      .then(
        () => true,
        () => false,
      )
      .finally(() => queryClient.invalidateQueries({ queryKey: ['drafts'] }));

  function report(done, action) {
    showToast({
      tone: done ? 'success' : 'error',
      title: t(`requests.draft.${action}.${done ? 'done' : 'failed'}`),
    });
    return done;
  }

  const remove = (id) => write(discardDraft(employeeId, id));

  return {
    remove,
    save: async (draft) => report(await write(saveDraft(employeeId, draft)), 'save'),
    async discard(id) {
      const agreed = await confirm({
        title: t('requests.draft.discard.question'),
        message: t('requests.draft.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('requests.draft.discard.keep'),
        danger: true,
      });
      return agreed && report(await remove(id), 'discard');
    },
  };
}
