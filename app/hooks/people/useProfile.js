import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFreshProfile } from '../../queries/employees';
import { appearanceChosen } from '../../redux/preferencesSlice';
import { useConfirm } from '../common/useConfirm';
import { useEmployee } from '../common/useEmployee';
import { useSignOut } from '../session/useSession';
import { useWaitingPunches } from '../attendance/useQueueState';

export function useProfile() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const employee = useEmployee();
  const unsent = useWaitingPunches().filter(({ state }) => state === 'waiting').length;

  async function askToSignOut() {
    const warnings = [
      unsent > 0 && t('profile.signOut.unsent', { count: unsent }),
      t(employee.hasPassword ? 'profile.signOut.message' : 'profile.signOut.noPassword'),
    ];
    const agreed = await confirm({
      title: t('profile.signOut.title'),
      message: warnings.filter(Boolean).join('\n\n'),
      confirmLabel: t(unsent > 0 ? 'profile.signOut.anyway' : 'profile.signOut.action'),
      danger: true,
    });
    if (agreed) await signOut();
  }

  return {
    employee,
    refresh: useFreshProfile().refetch,
    appearance: useSelector((state) => state.preferences.appearance),
    chooseAppearance: (appearance) => dispatch(appearanceChosen(appearance)),
    askToSignOut,
  };
}
