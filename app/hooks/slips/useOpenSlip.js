import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshSlips } from '../../queries/slips';
import { fetchSlip, slipFileUrl, withdrawSlip } from '../../services/api/slips';
import { flashNotice } from '../../utils/toast';
import { useFileAction } from '../common/useFileAction';

/** An unlocked slip. It is held here and in no cache, so it is gone when the screen locks. */
export function useOpenSlip(id) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ data: slip, error }, setAnswer] = useState({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    fetchSlip(id).then(
      (data) => setAnswer({ data }),
      (failure) => setAnswer({ error: failure }),
    );
  }, [id, attempt]);

  function refetch() {
    setAnswer({});
    setAttempt(attempt + 1);
  }

  async function withdraw(reason) {
    setAnswer({ data: await withdrawSlip(id, reason) });
    refreshSlips();
    flashNotice({ title: t('slips.withdraw.done') });
  }

  const pdfButton = ({ run, busy }) => ({
    busy,
    onPress: () =>
      run({
        url: slipFileUrl(slip),
        title: `${t(`slips.name.${slip.type}`)} ${slip.period} ${slip.employeeNo}`,
      }),
  });

  return {
    query: { data: slip, error, isError: Boolean(error), refetch },
    saveButton: pdfButton(useFileAction('save')),
    shareButton: pdfButton(useFileAction('share')),
    correct: () =>
      navigation.replace('NewSlip', { employeeId: slip.employeeId, name: slip.employeeName, old: slip }),
    withdraw,
  };
}
