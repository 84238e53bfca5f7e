import { useTranslation } from 'react-i18next';
import { AppText, Button, MonthStepper, Panel, Screen, SwitchRow } from '../components/common';
import { DecimalMarkChoice } from '../components/Sheets/DecimalMarkChoice';
import { useAttendanceExport } from '../hooks/useAttendanceExport';

export function AttendanceExport() {
  const { t } = useTranslation();
  const { choices, setter, busy, exportMonth } = useAttendanceExport();

  return (
    <Screen
      footer={
        <Button
          large
          icon="download-outline"
          title={t('sheets.export.action')}
          busy={busy}
          onPress={exportMonth}
        />
      }
    >
      <Panel title={t('sheets.export.panel')} icon="calendar-outline">
        <AppText color="secondary">{t('sheets.export.about')}</AppText>
        <MonthStepper month={choices.month} onChange={setter('month')} />
      </Panel>
      <Panel>
        <DecimalMarkChoice
          label={t('sheets.export.decimalMark')}
          value={choices.decimalMark}
          onChange={setter('decimalMark')}
        />
        <SwitchRow
          label={t('sheets.export.keepZeros')}
          hint={t('sheets.export.keepZerosHint')}
          value={choices.keepZeros}
          onChange={setter('keepZeros')}
        />
      </Panel>
    </Screen>
  );
}
