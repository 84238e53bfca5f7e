import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUEST_TYPES } from '../../rules/requestForms.js';
import { Button, ChoiceSheet, PagedList, Screen } from '../components/common';
import { BalancePanel } from '../components/Requests/BalancePanel';
import { RequestCard } from '../components/Requests/RequestCard';
import { useEmployee } from '../hooks/common/useEmployee';
import { useDraftList } from '../hooks/requests/useRequestDrafts';
import { refreshRequests, useLeaveBalance, useRequestsOf } from '../queries/requests';
import { REQUEST_LOOKS } from '../utils/requestText';

export function Requests({ navigation }) {
  const { t } = useTranslation();
  const requests = useRequestsOf(useEmployee().id);
  const drafts = useDraftList();
  const balance = useLeaveBalance().data;
  const [choosing, setChoosing] = useState(false);

  return (
    <Screen
      scroll={false}
      footer={<Button large icon="add" title={t('requests.new')} onPress={() => setChoosing(true)} />}
    >
      <PagedList
        query={{ ...requests, refetch: refreshRequests }}
        items={[...drafts, ...requests.items]}
        header={balance && <BalancePanel balance={balance} />}
        renderItem={(request) => <RequestCard request={request} />}
        empty={{ icon: 'file-tray-outline', title: t('requests.empty'), message: t('requests.emptyHint') }}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('requests.new')}
        options={REQUEST_TYPES.map((value) => ({
          value,
          label: t(`requests.type.${value}`),
          hint: t(`requests.typeHint.${value}`),
          ...REQUEST_LOOKS[value],
        }))}
        onChoose={(type) => navigation.navigate('RequestForm', { type })}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
