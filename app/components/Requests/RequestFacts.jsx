import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../rules/writtenDate.js';
import { REQUEST_LOOKS, requestAmount, requestPeriod, requestTitle } from '../../utils/requestText';
import { AppText, IconTile, MediaPhoto, Notice, Panel, Row, Stack } from '../common';
import { DocumentRow } from './DocumentRow';
import { FindingsPanel } from './FindingsPanel';
import { RequestStatusChip } from './RequestStatusChip';

export function RequestFacts({ request }) {
  const { t } = useTranslation();
  const { type, status, note, attachmentKey, attachmentType, approverName, decisionReason, decidedAt } =
    request;
  const decision = t(`requests.status.${status}`);

  return (
    <>
      <Panel>
        <Stack center gap="sm">
          <IconTile {...REQUEST_LOOKS[type]} size={52} />
          <AppText variant="title" role="heading" center>
            {requestTitle(request)}
          </AppText>
          <AppText color="secondary" center>
            {requestPeriod(request)}
          </AppText>
          <RequestStatusChip status={status} />
        </Stack>
      </Panel>
      {decisionReason && (
        <Notice
          tone={status === 'rejected' ? 'error' : 'info'}
          title={t('requests.detail.reasonFrom', { name: approverName ?? request.employeeName })}
          message={decisionReason}
        />
      )}
      <FindingsPanel request={request} />
      <Panel rows>
        <Row title={t('requests.detail.employee')} value={request.employeeName} />
        <Row title={t('requests.detail.length')} value={requestAmount(request)} />
        {note !== '' && (
          <Row title={t(type === 'overtime' ? 'common.reason' : 'requests.detail.note')}>
            <AppText color="secondary">{note}</AppText>
          </Row>
        )}
        <Row title={t('requests.detail.submitted')} value={formatInstant(request.createdAt)} />
        {decidedAt && (
          <Row
            title={decision}
            subtitle={approverName && t('requests.detail.by', { name: approverName })}
            value={formatInstant(decidedAt)}
          />
        )}
      </Panel>
      {attachmentKey && (
        <Panel rows>
          <DocumentRow request={request} />
        </Panel>
      )}
      {attachmentType === 'image/jpeg' && (
        <MediaPhoto mediaKey={attachmentKey} label={t('requests.document.label')} fit="contain" />
      )}
    </>
  );
}
