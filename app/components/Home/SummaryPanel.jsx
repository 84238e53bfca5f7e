import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../../rules/writtenDate.js';
import { Panel, Row } from '../common';

/** The counters and the latest slip. A figure that has not loaded is left out, never shown as zero. */
export function SummaryPanel({ home: { requestCounts, latestSlip, leadsTeam, open } }) {
  const { t } = useTranslation();
  const toneFor = (count) => (count > 0 ? 'warning' : 'neutral');
  const slipValue = latestSlip ? formatPeriod(latestSlip.period) : t('home.noSlip');

  return (
    <Panel rows>
      <Row
        icon="hourglass-outline"
        tone={toneFor(requestCounts?.pending)}
        title={t('home.pendingRequests')}
        value={requestCounts?.pending}
        onPress={() => open('Requests')}
      />
      {leadsTeam && (
        <Row
          icon="checkmark-done-outline"
          tone={toneFor(requestCounts?.awaitingMyDecision)}
          title={t('home.awaitingDecision')}
          value={requestCounts?.awaitingMyDecision}
          onPress={() => open('Team')}
        />
      )}
      <Row
        icon="wallet-outline"
        title={t(`home.latestSlip.${latestSlip?.type ?? 'none'}`)}
        value={latestSlip === undefined ? null : slipValue}
        onPress={() => (latestSlip ? open('SlipDetail', { id: latestSlip.id }) : open('Slips'))}
      />
    </Panel>
  );
}
