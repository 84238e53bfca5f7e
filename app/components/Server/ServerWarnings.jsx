import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatFullDay, formatInstant } from '../../../rules/writtenDate.js';
import { useServerWarnings } from '../../queries/server';
import { Notice } from '../common';

const APPEARANCE = {
  restored: { tone: 'error', icon: 'refresh-circle', screen: 'RestoreCheck' },
  disk_filling: { tone: 'warning', icon: 'server' },
  certificate_expiring: { tone: 'warning', icon: 'ribbon' },
  certificate_expired: { tone: 'error', icon: 'ribbon' },
  no_backup: { tone: 'warning', icon: 'archive' },
  backup_old: { tone: 'warning', icon: 'archive' },
  files_damaged: { tone: 'error', icon: 'document' },
  proxy_not_trusted: { tone: 'warning', icon: 'git-network' },
};

function ServerWarning({ warning: { code, at, freeBytes = 0, count } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { screen, ...look } = APPEARANCE[code];
  const facts = {
    day: at && formatFullDay(at),
    moment: at && formatInstant(at),
    gigabytes: (freeBytes / 1e9).toFixed(1),
    count,
  };
  return (
    <Notice
      {...look}
      title={t(`server.warnings.${code}.title`, facts)}
      message={t(`server.warnings.${code}.advice`, facts)}
      onPress={screen && (() => navigate(screen))}
    />
  );
}

/** For HR only. With nothing wrong, or no answer, it draws nothing. */
export function ServerWarnings() {
  const { data = [] } = useServerWarnings();
  // A newer server may know warnings that this app has no words for.
  return data
    .filter(({ code }) => code in APPEARANCE)
    .map((warning) => <ServerWarning key={warning.code} warning={warning} />);
}
