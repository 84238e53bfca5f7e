import { useTranslation } from 'react-i18next';
import { AppText, Divider, Panel, Row, Stack, SwitchRow } from '../common';
import { Findings } from './Findings';
import { SheetColumns } from './SheetColumns';

const ACTIONS = ['created', 'updated', 'unchanged'];

/**
 * What an import would do. `job` is staff or slips. `figures` go under the counts and `children` under the errors.
 * `valueOf(row)` is what a sample row shows at its end.
 */
export function SheetPreview({ job, sheet, figures, valueOf, children }) {
  const { t } = useTranslation();
  const { report, choices, choose } = sheet;
  const { errors, errorCount, warnings, warningCount, confirmation, sample } = report;
  return (
    <>
      <Panel
        title={t('sheets.preview')}
        subtitle={t('sheets.rows', { count: report.rows })}
        icon="eye-outline"
      >
        <Stack row>
          {ACTIONS.map((action) => (
            <Stack key={action} grow center gap="xs" accessible>
              <AppText variant="title" tabular>
                {report[action]}
              </AppText>
              <AppText variant="detail" color="muted" center>
                {t(`sheets.${job}.counts.${action}`)}
              </AppText>
            </Stack>
          ))}
        </Stack>
        {figures.length > 0 && <Divider />}
        {figures}
      </Panel>
      <Findings
        tone="error"
        title={t('sheets.errors', { count: errorCount })}
        subtitle={t('sheets.errorsHint')}
        items={errors}
        count={errorCount}
      />
      {confirmation && (
        <Panel>
          <SwitchRow
            label={t('sheets.confirm', { count: report.doubtCount })}
            hint={t('sheets.confirmHint')}
            value={choices.confirm === confirmation}
            onChange={(isOn) => choose({ confirm: isOn && confirmation })}
          />
        </Panel>
      )}
      {children}
      <SheetColumns job={job} sheet={sheet} />
      <Findings tone="warning" title={t('sheets.warnings')} items={warnings} count={warningCount} />
      {sample.length > 0 && (
        <Panel rows title={t('sheets.sample')}>
          {sample.map((row) => (
            <Row
              key={row.row}
              title={row.fullName}
              subtitle={t('sheets.sampleRow', row)}
              value={valueOf(row)}
            />
          ))}
        </Panel>
      )}
    </>
  );
}
