import { useTranslation } from 'react-i18next';
import { refreshDrafts, useStoredDraft, useStoredDrafts } from '../../queries/requests';
import { discardDraft, saveDraft } from '../../services/drafts/requestDrafts';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useEmployee } from '../common/useEmployee';

/** The signed-in employee's drafts on this phone, each shaped like a request. */
export function useDraftList() {
  const { data = [] } = useStoredDrafts(useEmployee().id);
  return data.map(({ id, type, fields }) => ({ ...fields, id, type, status: 'draft' }));
}

export const useDraft = (id) => useStoredDraft(useEmployee().id, id);

/** `save` and `discard` say how it went, and give true when it is done. */
export function useDraftActions() {
  const { t } = useTranslation();
  const { id: employeeId } = useEmployee();
  const confirm = useConfirm();

  const write = (work) =>
    work
      .then(
        () => true,
        () => false,
      )
      .finally(refreshDrafts);

  function report(done, action) {
    flashNotice({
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
