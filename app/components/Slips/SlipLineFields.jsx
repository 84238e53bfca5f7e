import { FieldArray } from 'formik';
import { useTranslation } from 'react-i18next';
import { amountProblem, formatMoney, isCurrency, MOST_LINES } from '../../../rules/money.js';
import { readTypedAmount } from '../../../rules/slipForm.js';
import { SPACE } from '../../constants/theme';
import { Button, IconButton, Panel, Stack, TextField } from '../common';

/** A typed amount as it will be published, or nothing while it cannot be. */
function understood(typed, code) {
  const currency = code.trim().toUpperCase();
  const amount = readTypedAmount(typed, currency);
  const isUsable = isCurrency(currency) && typeof amount === 'number' && !amountProblem(amount, currency);
  return isUsable ? formatMoney(amount, currency) : undefined;
}

function LineFields({ index, name, example, hint, onRemove }) {
  const { t } = useTranslation();
  return (
    <Stack row gap="xs" style={{ alignItems: 'flex-start', padding: SPACE.lg, paddingEnd: SPACE.xs }}>
      <Stack grow>
        <TextField name={`lines[${index}].label`} label={name} placeholder={example} />
        <TextField
          name={`lines[${index}].amount`}
          label={t('slips.form.amountOf', { name })}
          hint={hint}
          inputMode="decimal"
        />
      </Stack>
      <Stack style={{ marginTop: SPACE.xxxl - 2 }}>
        <IconButton icon="close" label={t('slips.form.remove', { name })} onPress={onRemove} />
      </Stack>
    </Stack>
  );
}

/** The lines of one `kind` among the surrounding Form's `lines`. */
export function SlipLineFields({ kind }) {
  const { t } = useTranslation();
  return (
    <FieldArray name="lines">
      {({ form: { values }, push, remove }) => (
        <Panel rows title={t(`slips.lines.${kind}.title`)}>
          {values.lines
            .flatMap((line, index) => (line.kind === kind ? [index] : []))
            .map((index, place) => (
              <LineFields
                key={index}
                index={index}
                name={t(`slips.lines.${kind}.one`, { number: place + 1 })}
                example={t(`slips.lines.${kind}.example`)}
                hint={understood(values.lines[index].amount, values.currency)}
                onRemove={() => remove(index)}
              />
            ))}
          <Button
            variant="plain"
            icon="add"
            title={t(`slips.lines.${kind}.add`)}
            disabled={values.lines.length >= MOST_LINES}
            onPress={() => push({ label: '', amount: '', kind })}
          />
        </Panel>
      )}
    </FieldArray>
  );
}
