import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import { useRequestActions } from '../../hooks/useRequestActions';
import { useAwaitingDecision } from '../../hooks/useTeam';
import { requestHeadline, requestPeriod } from '../../utils/requestText';
import { AppText, Monogram, PagedList, Panel, ReasonSheet, Row } from '../common';
import { DecisionButtons } from '../Requests/DecisionButtons';
import { DocumentRow } from '../Requests/DocumentRow';

function ApprovalCard({ request, actions }) {
  const navigation = useNavigation();
  const { id, employeeName, note, attachmentKey } = request;
  const [headline, period] = [requestHeadline(request), requestPeriod(request)];

  return (
    <Panel rows>
      <Row
        left={<Monogram name={employeeName} />}
        title={employeeName}
        label={[employeeName, headline, period, note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('RequestDetail', { id })}
      >
        <AppText>{headline}</AppText>
        <AppText variant="detail" color="secondary">
          {period}
        </AppText>
        {note !== '' && (
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {note}
          </AppText>
        )}
      </Row>
      {attachmentKey && <DocumentRow key={attachmentKey} request={request} />}
      <DecisionButtons request={request} actions={actions} style={{ padding: SPACE.md }} />
    </Panel>
  );
}

export function Approvals() {
  const { t } = useTranslation();
  const actions = useRequestActions();
  return (
    <>
      <PagedList
        query={useAwaitingDecision()}
        renderItem={(request) => <ApprovalCard request={request} actions={actions} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('requests.team.noApprovals'),
          message: t('requests.team.noApprovalsHint'),
        }}
      />
      <ReasonSheet {...actions.reasonSheet} />
    </>
  );
}
