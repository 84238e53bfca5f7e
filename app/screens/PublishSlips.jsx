import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, Notice, Panel, ReasonSheet, Row } from '../components/common';
import { ImportPage } from '../components/Sheets/ImportPage';
import { PayrollPreview } from '../components/Sheets/PayrollPreview';
import { SheetSlot } from '../components/Sheets/SheetSlot';
import { SlipPeriodFields } from '../components/Slips/SlipPeriodFields';
import { usePublishSlips } from '../hooks/slips/usePublishSlips';

export function PublishSlips({ navigation }) {
  const { t } = useTranslation();
  const { form, sheet, needsPeriod, periodName, publish, withdrawAll } = usePublishSlips();
  const [withdrawing, setWithdrawing] = useState(false);

  return (
    <ImportPage job="slips" sheet={sheet} onApply={publish}>
      <Panel title={t('sheets.slips.panel')} subtitle={t('sheets.slips.about')} icon="receipt-outline">
        <Form form={form}>
          <SlipPeriodFields />
        </Form>
        <SheetSlot sheet={sheet} prompt={t('sheets.slips.choose')} />
        {needsPeriod && <Notice message={t('sheets.slips.needsPeriod')} />}
      </Panel>
      {sheet.report && <PayrollPreview sheet={sheet} />}
      {!sheet.slot.file && (
        <Panel rows>
          <Row
            icon="person-outline"
            title={t('sheets.slips.one')}
            subtitle={t('sheets.slips.oneHint')}
            onPress={() => navigation.navigate('EmployeeSlips')}
          />
          {periodName && (
            <Row
              icon="arrow-undo-outline"
              tone="error"
              title={t('slips.withdrawAll.action', periodName)}
              onPress={() => setWithdrawing(true)}
            />
          )}
        </Panel>
      )}
      <ReasonSheet
        danger
        visible={withdrawing}
        title={t('slips.withdrawAll.action', periodName)}
        subtitle={t('slips.withdrawAll.message')}
        confirmLabel={t('slips.withdraw.confirm')}
        onSubmit={withdrawAll}
        onClose={() => setWithdrawing(false)}
      />
    </ImportPage>
  );
}
