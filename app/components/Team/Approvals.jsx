import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import { useEmployee, useIsHr } from '../../hooks/common/useEmployee';
import { useRequestActions } from '../../hooks/requests/useRequestActions';
import { useAwaitingDecision } from '../../queries/requests';
import { formatDays, requestHeadline, requestPeriod } from '../../utils/requestText';
import { AppText, Monogram, PagedList, Panel, ReasonSheet, Row, SwitchRow } from '../common';
import { DecisionButtons } from '../Requests/DecisionButtons';
import { DocumentRow } from '../Requests/DocumentRow';

function ApprovalCard({ request, actions, wholeCompany }) {
  const { t } = useTranslation();
  const isOwn = useEmployee().id === request.employeeId;
  const navigation = useNavigation();
  const { id, type, employeeName, supervisorName, balanceDays, note, attachmentKey } = request;
  const [headline, period] = [requestHeadline(request), requestPeriod(request)];
  const facts = [
    period,
    type === 'leave' && t('requests.team.balance', { days: formatDays(balanceDays) }),
    wholeCompany && supervisorName && t('requests.team.supervisor', { name: supervisorName }),
  ].filter(Boolean);

  return (
    <Panel rows>
      <Row
        left={<Monogram name={employeeName} />}
        title={employeeName}
        label={[employeeName, headline, ...facts, note].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('RequestDetail', { id })}
      >
        <AppText>{headline}</AppText>
        {facts.map((fact) => (
          <AppText key={fact} variant="detail" color="secondary">
            {fact}
          </AppText>
        ))}
        {note !== '' && (
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {note}
          </AppText>
        )}
      </Row>
      {attachmentKey && <DocumentRow key={attachmentKey} request={request} />}
      {!(wholeCompany && isOwn) && (
        <DecisionButtons request={request} actions={actions} style={{ padding: SPACE.md }} />
      )}
    </Panel>
  );
}

export function Approvals() {
  const { t } = useTranslation();
  const actions = useRequestActions();
  const [wholeCompany, setWholeCompany] = useState(false);
  const scopeSwitch = useIsHr() && (
    <Panel>
      <SwitchRow
        label={t('requests.team.wholeCompany')}
        hint={t('requests.team.wholeCompanyHint')}
        value={wholeCompany}
        onChange={setWholeCompany}
      />
    </Panel>
  );
  return (
    <>
      <PagedList
        query={useAwaitingDecision(wholeCompany ? 'company' : 'team')}
        header={scopeSwitch}
        renderItem={(request) => (
          <ApprovalCard request={request} actions={actions} wholeCompany={wholeCompany} />
        )}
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
