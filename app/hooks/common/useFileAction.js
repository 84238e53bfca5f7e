import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../../services/api/downloads';
import { printFile, saveFile, shareFile } from '../../services/device/shareFile';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';

const ACTIONS = { share: shareFile, save: saveFile, print: printFile };

/**
 * Fetches a file from the API and hands it to the person. `action` is share, save or print; in a browser each is
 * a download. Call `run({url, title, params?})`, with no extension in the title. A failure is shown as a toast.
 */
export function useFileAction(action) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    async mutationFn({ url, ...options }) {
      const file = await downloadFile(url, options);
      if (await ACTIONS[action](file)) flashNotice({ title: t('slips.file.saved'), message: file.name });
    },
    onError: (error) =>
      flashNotice({ tone: 'error', title: t('slips.file.failed'), message: messageOf(error) }),
    gcTime: 0,
  });
  return { run: mutate, busy: isPending };
}
