import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { refreshPlaces, useSiteWithCode } from '../../queries/places';
import { rotateSiteCode, siteSheetUrl } from '../../services/api/sites';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useFileAction } from '../common/useFileAction';

export function useSiteDetail(id) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const query = useSiteWithCode(id);

  const rotation = useMutation({
    mutationFn: () => rotateSiteCode(id),
    onSuccess: () => flashNotice({ title: t('sites.rotate.done'), message: t('sites.rotate.next') }),
    onError: (error) =>
      flashNotice({ tone: 'error', title: t('sites.rotate.failed'), message: messageOf(error) }),
    // A lost reply may still have rotated the code.
    onSettled: refreshPlaces,
  });

  async function rotate() {
    const agreed = await confirm({
      title: t('sites.rotate.title'),
      message: t('sites.rotate.message', { name: query.data.name }),
      confirmLabel: t('sites.rotate.confirm'),
      danger: true,
    });
    if (agreed) rotation.mutate();
  }

  const sheetButton = ({ run, busy }) => ({
    busy,
    onPress: () =>
      run({
        url: siteSheetUrl(id),
        title: t('sites.sheetName', { name: query.data.name, qrVersion: query.data.qrVersion }),
      }),
  });

  return {
    query,
    rotateButton: { busy: rotation.isPending, onPress: rotate },
    printButton: sheetButton(useFileAction('print')),
    shareButton: sheetButton(useFileAction('share')),
  };
}
