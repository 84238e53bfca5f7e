import { useTranslation } from 'react-i18next';
import { LINE_KINDS } from '../../rules/slipForm.js';
import { FileSlot, FormPage, Notice, Panel } from '../components/common';
import { AmountLine } from '../components/Slips/AmountLine';
import { SlipLineFields } from '../components/Slips/SlipLineFields';
import { SlipPeriodFields } from '../components/Slips/SlipPeriodFields';
import { useNewSlip } from '../hooks/slips/useNewSlip';

export function NewSlip({ route }) {
  const { t } = useTranslation();
  const { form, net, pdfSlot } = useNewSlip(route.params);

  return (
    <FormPage summary form={form} action={t('slips.form.publish')}>
      {route.params.old?.withdrawn === false && <Notice message={t('slips.form.replaces')} />}
      <Panel title={route.params.name} icon="person-outline">
        <SlipPeriodFields />
      </Panel>
      {typeof form.errors.lines === 'string' && <Notice tone="error" message={form.errors.lines} />}
      {LINE_KINDS.map((kind) => (
        <SlipLineFields key={kind} kind={kind} />
      ))}
      <Panel>
        <AmountLine strong label={t('slips.net')} amount={net ?? '–'} />
        <FileSlot prompt={t('slips.form.pdf')} hint={t('slips.form.pdfHint')} {...pdfSlot} />
      </Panel>
    </FormPage>
  );
}
