import { useTranslation } from 'react-i18next';
import { AppText, Button, Loaded, ReasonSheet, Screen } from '../components/common';
import { ExportedNotice } from '../components/Export/ExportedNotice';
import { DecisionButtons } from '../components/Requests/DecisionButtons';
import { LeaveDaysPanel } from '../components/Requests/LeaveDaysPanel';
import { RequestFacts } from '../components/Requests/RequestFacts';
import { useRequestActions } from '../hooks/requests/useRequestActions';
import { useRequest } from '../queries/requests';

function Cancellation({ request, actions }) {
  const { t } = useTranslation();
  const { id, type, status, days, mayCancel } = request;
  const approved = status === 'approved';
  const advice = mayCancel
    ? type === 'leave' && t('requests.detail.restores', { count: days })
    : t('requests.detail.askHr');

  return (
    <>
      {mayCancel && (
        <Button
          variant="tinted"
          tone="error"
          title={t('requests.actions.cancel')}
          busy={actions.busyId === id}
          onPress={() => actions.cancel(request)}
        />
      )}
      {approved && advice && (
        <AppText variant="detail" color="muted" center>
          {advice}
        </AppText>
      )}
    </>
  );
}

export function RequestDetail({ route }) {
  const query = useRequest(route.params.id);
  const actions = useRequestActions();

  return (
    <Screen
      onRefresh={query.refetch}
      footer={query.data?.mayDecide && <DecisionButtons request={query.data} actions={actions} />}
    >
      <Loaded query={query}>
        {(request) => (
          <>
            <RequestFacts request={request} />
            {(request.mayDecide || request.status === 'approved') && (
              <ExportedNotice from={request.startDate} to={request.endDate} />
            )}
            <LeaveDaysPanel request={request} onChange={actions.changeDay} />
            <Cancellation request={request} actions={actions} />
          </>
        )}
      </Loaded>
      <ReasonSheet {...actions.reasonSheet} />
    </Screen>
  );
}
