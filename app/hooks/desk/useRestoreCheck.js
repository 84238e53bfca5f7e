import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { refreshServer, useRestore } from '../../queries/server';
import { markRestoreChecked } from '../../services/api/server';
import { useConfirm } from '../common/useConfirm';

export function useRestoreCheck() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const marking = useMutation({ mutationFn: markRestoreChecked, onSuccess: refreshServer });

  async function finish() {
    const agreed = await confirm({
      title: t('server.restore.confirm.title'),
      message: t('server.restore.confirm.message'),
      confirmLabel: t('server.restore.confirm.yes'),
    });
    if (agreed) marking.mutate();
  }

  return {
    query: useRestore(),
    failure: marking.error,
    finishButton: { busy: marking.isPending, onPress: finish },
  };
}
