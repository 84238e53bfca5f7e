import { useTranslation } from 'react-i18next';
import { AppText, Button, Panel, Row } from '../components/common';
import { ImportPage } from '../components/Sheets/ImportPage';
import { SheetPreview } from '../components/Sheets/SheetPreview';
import { SheetSlot } from '../components/Sheets/SheetSlot';
import { AmountLine } from '../components/Slips/AmountLine';
import { useStaffImport } from '../hooks/slips/useStaffImport';

export function StaffImport({ navigation }) {
  const { t } = useTranslation();
  const { sheet, templateButton } = useStaffImport();
  const { report, slot } = sheet;

  return (
    <ImportPage job="staff" sheet={sheet} onApply={sheet.apply}>
      <Panel title={t('sheets.staff.panel')} icon="people-outline">
        <AppText color="secondary">{t('sheets.staff.about')}</AppText>
        <SheetSlot sheet={sheet} prompt={t('sheets.staff.choose')} />
        {!report && (
          <Button
            variant="outline"
            icon="download-outline"
            title={t('sheets.staff.template')}
            {...templateButton}
          />
        )}
      </Panel>
      {report && (
        <SheetPreview
          job="staff"
          sheet={sheet}
          figures={report.changes.map(({ column, count }) => (
            <AmountLine key={column} label={column} amount={t('sheets.staff.changes', { count })} />
          ))}
          valueOf={({ action }) => t(`sheets.staff.counts.${action}`)}
        />
      )}
      {!slot.file && (
        <Panel rows>
          <Row
            icon="key-outline"
            title={t('sheets.staff.codes')}
            onPress={() => navigation.navigate('Rollout')}
          />
        </Panel>
      )}
    </ImportPage>
  );
}
