import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../rules/money.js';
import { STAFF_HEADINGS } from '../../../rules/sheetFile.js';
import { Button, Chip, ChoiceSheet, Panel, Row } from '../common';

const TONES = { earning: 'success', deduction: 'warning', ignore: 'neutral', none: 'error' };

/** How each column of a `useSheetImport` is read, for HR to correct or accept. `job` is staff or slips. */
export function SheetColumns({ job, sheet: { report, roles, mark } }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState({ open: false });
  const { columns, currency } = report;
  const proposed = columns.filter(({ isProposal }) => isProposal);
  const labelOf = (role) => STAFF_HEADINGS[role] ?? t(`sheets.role.${role}`);
  const hintOf = (role) => (job === 'slips' ? t(`sheets.slips.roleHint.${role}`) : undefined);
  const exampleOf = ({ letter, example }) =>
    t('sheets.example', { letter, example: example || t('sheets.emptyColumn') });

  function rowOf(column) {
    const { letter, name, total, isProposal } = column;
    const role = column.role ?? 'none';
    const label = isProposal ? t('sheets.proposal', { role: labelOf(role) }) : labelOf(role);
    const subtitle =
      total == null ? exampleOf(column) : t('sheets.slips.total', { amount: formatAmount(total, currency) });
    return (
      <Row
        key={letter}
        title={name}
        subtitle={subtitle}
        label={[name, label, subtitle].join(', ')}
        right={<Chip label={label} tone={TONES[role] ?? 'info'} />}
        onPress={() => setChoosing({ ...column, open: true })}
      />
    );
  }

  return (
    <>
      <Panel rows title={t('sheets.columns')} subtitle={t('sheets.columnsHint')}>
        {columns.map(rowOf)}
      </Panel>
      {proposed.length > 0 && (
        <Button
          variant="accent"
          icon="checkmark"
          title={t('sheets.acceptMarks')}
          onPress={() => mark(proposed)}
        />
      )}
      <ChoiceSheet
        visible={choosing.open}
        title={choosing.name}
        subtitle={exampleOf(choosing)}
        options={roles.map((role) => ({ value: role, label: labelOf(role), hint: hintOf(role) }))}
        value={choosing.role}
        onChoose={(role) => mark([{ ...choosing, role }])}
        onClose={() => setChoosing({ ...choosing, open: false })}
      />
    </>
  );
}
