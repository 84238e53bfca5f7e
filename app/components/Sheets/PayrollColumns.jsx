import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../rules/money.js';
import { COLUMN_MARKS } from '../../../rules/sheetFile.js';
import { Chip, ChoiceSheet, Panel, Row } from '../common';

const TONES = { earning: 'success', deduction: 'warning', net: 'info', ignore: 'neutral', none: 'error' };

/** How each column of the payroll sheet is read, for HR to correct. */
export function PayrollColumns({ report: { columns, currency }, onMark }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState({ open: false });
  const options = Object.values(COLUMN_MARKS).map((role) => ({
    value: role,
    label: t(`sheets.slips.role.${role}`),
    hint: t(`sheets.slips.roleHint.${role}`),
  }));
  const exampleOf = ({ letter, example }) =>
    t('sheets.slips.example', { letter, example: example || t('sheets.slips.emptyColumn') });

  function rowOf(column) {
    const { letter, name, total } = column;
    const role = column.role ?? 'none';
    const label = t(`sheets.slips.role.${role}`);
    const subtitle =
      total == null ? exampleOf(column) : t('sheets.slips.total', { amount: formatAmount(total, currency) });
    return (
      <Row
        key={letter}
        title={name}
        subtitle={subtitle}
        label={[name, label, subtitle].join(', ')}
        right={<Chip label={label} tone={TONES[role]} />}
        onPress={() => setChoosing({ ...column, open: true })}
      />
    );
  }

  return (
    <>
      <Panel rows title={t('sheets.slips.columns')} subtitle={t('sheets.slips.columnsHint')}>
        {columns.map(rowOf)}
      </Panel>
      <ChoiceSheet
        visible={choosing.open}
        title={choosing.name}
        subtitle={exampleOf(choosing)}
        options={options}
        value={choosing.role}
        onChoose={(role) => onMark(choosing.letter, role)}
        onClose={() => setChoosing({ ...choosing, open: false })}
      />
    </>
  );
}
