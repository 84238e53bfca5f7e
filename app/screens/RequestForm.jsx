import { useTranslation } from 'react-i18next';
import { Button, Form, FormError, LoadedScreen, Notice, Screen, Stack } from '../components/common';
import { DetailsPanel } from '../components/RequestForm/DetailsPanel';
import { PeriodPanel } from '../components/RequestForm/PeriodPanel';
import { Summary } from '../components/RequestForm/Summary';
import { BalancePanel } from '../components/Requests/BalancePanel';
import { useDraft } from '../hooks/requests/useRequestDrafts';
import { useRequestForm } from '../hooks/requests/useRequestForm';

const HALF = { flexGrow: 1, flexBasis: 110 };

function Editor({ type, draft }) {
  const { t } = useTranslation();
  const { form, measures, balanceQuery, savingDraft, ...on } = useRequestForm(type, draft);
  const balance = type === 'leave' && balanceQuery.data;
  const lostAttachment = Boolean(draft?.attachment) && !draft.file && !form.values.attachmentKey;

  const footer = (
    <>
      <FormError summary />
      <Stack row wrap>
        <Button
          large
          variant="outline"
          title={t('requests.form.saveDraft')}
          busy={savingDraft}
          disabled={form.isSubmitting}
          style={HALF}
          onPress={on.saveDraft}
        />
        <Button
          large
          title={t('requests.form.submit')}
          busy={form.isSubmitting}
          disabled={savingDraft}
          style={HALF}
          onPress={form.submit}
        />
      </Stack>
    </>
  );

  return (
    <Form form={form}>
      <Screen footer={footer}>
        {balance && <BalancePanel balance={balance} />}
        {type === 'leave' && !balance && balanceQuery.isError && (
          <Notice tone="warning" message={t('requests.balance.unknown')} />
        )}
        {lostAttachment && <Notice tone="warning" message={t('requests.draft.attachmentLost')} />}
        <PeriodPanel type={type} values={form.values} onStartDate={on.onStartDate}>
          <Summary type={type} measures={measures} balance={balance} />
        </PeriodPanel>
        <DetailsPanel type={type} days={measures.days} />
        {draft && (
          <Button
            variant="plain"
            tone="error"
            icon="trash-outline"
            title={t('requests.draft.discard.action')}
            disabled={form.isSubmitting || savingDraft}
            onPress={on.discardDraft}
          />
        )}
      </Screen>
    </Form>
  );
}

function DraftEditor({ type, draftId }) {
  return (
    <LoadedScreen query={useDraft(draftId)}>{(draft) => <Editor type={type} draft={draft} />}</LoadedScreen>
  );
}

export function RequestForm({ route: { params } }) {
  return params.draftId ? <DraftEditor {...params} /> : <Editor type={params.type} />;
}
