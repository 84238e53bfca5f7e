import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { REQUEST_LOOKS, requestAmount, requestPeriod, requestTitle } from '../../utils/requestText';
import { AppText, Panel, Row, Stack } from '../common';
import { RequestStatusChip } from './RequestStatusChip';

/** A request in a list. It opens its detail, or its form if it is a draft. */
export function RequestCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, type, status } = request;
  const [title, period, amount] = [requestTitle(request), requestPeriod(request), requestAmount(request)];
  const open = () =>
    status === 'draft'
      ? navigation.navigate('RequestForm', { type, draftId: id })
      : navigation.navigate('RequestDetail', { id });

  return (
    <Panel rows>
      <Row
        {...REQUEST_LOOKS[type]}
        title={title}
        subtitle={period}
        label={[title, period, amount, t(`requests.status.${status}`)].filter(Boolean).join(', ')}
        onPress={open}
      >
        <Stack row wrap gap="sm" style={{ marginTop: 4 }}>
          <RequestStatusChip status={status} />
          {amount && (
            <AppText variant="detail" color="secondary">
              {amount}
            </AppText>
          )}
        </Stack>
      </Row>
    </Panel>
  );
}
