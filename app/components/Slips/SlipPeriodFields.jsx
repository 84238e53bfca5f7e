import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { SLIP_TYPES } from '../../../rules/slipForm.js';
import { useFormField } from '../../hooks/common/useFormField';
import { currentPeriodOf } from '../../hooks/slips/useNewSlip';
import { Captioned, MonthStepper, Segments, TextField } from '../common';

export function SlipTypeSegments({ value, onChange }) {
  const { t } = useTranslation();
  const options = SLIP_TYPES.map((type) => ({ value: type, label: t(`slips.type.${type}`) }));
  return <Segments options={options} value={value} onChange={onChange} />;
}

/** The `type`, `period` and `currency` of the surrounding Form. Start `period` at `currentPeriodOf(type)`. */
export function SlipPeriodFields() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const period = useFormField('period');
  const chooseType = (type) =>
    type !== values.type && setValues({ ...values, type, period: currentPeriodOf(type) });

  return (
    <>
      <SlipTypeSegments value={values.type} onChange={chooseType} />
      {values.type === 'pay' ? (
        <Captioned label={t('slips.form.month')} error={period.error}>
          <MonthStepper month={period.value} onChange={period.setValue} />
        </Captioned>
      ) : (
        <TextField
          name="period"
          label={t('slips.form.year')}
          icon="calendar-outline"
          inputMode="numeric"
          maxLength={4}
        />
      )}
      <TextField
        name="currency"
        label={t('slips.form.currency')}
        hint={t('slips.form.currencyHint')}
        icon="cash-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={3}
      />
    </>
  );
}
