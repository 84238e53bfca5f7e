import { useTranslation } from 'react-i18next';
import { Button, Captioned, MonthStepper, Panel, Screen, Segments, SwitchRow } from '../components/common';
import { AwaitingReview, SinceLastExport } from '../components/Export/Readiness';
import { DayRange } from '../components/Filters/DayBoxes';
import { DecimalMarkChoice } from '../components/Sheets/DecimalMarkChoice';
import { useAttendanceExport } from '../hooks/desk/useAttendanceExport';

export function AttendanceExport() {
  const { t } = useTranslation();
  const { choices, setter, range, isValid, readiness, lastExport, busy, download } = useAttendanceExport();
  const segments = (name, values) => (
    <Segments
      options={values.map((value) => ({ value, label: t(`desk.export.${name}.${value}`) }))}
      value={choices[name]}
      onChange={setter(name)}
    />
  );

  const footer = (
    <>
      {isValid && <AwaitingReview query={readiness} range={range} />}
      <Button
        large
        icon="download-outline"
        title={t('desk.export.action')}
        busy={busy}
        disabled={!readiness.isSuccess}
        onPress={download}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Panel title={t('desk.export.panel')} icon="calendar-outline">
        {segments('period', ['month', 'range'])}
        {choices.period === 'month' ? (
          <MonthStepper month={choices.month} onChange={setter('month')} />
        ) : (
          <DayRange range={range} onChange={setter('dates')} />
        )}
        <SinceLastExport last={lastExport} changed={readiness.data?.changedSinceExport} />
      </Panel>
      <Panel>
        <Captioned label={t('desk.export.rows')} hint={t(`desk.export.about.${choices.by}`)}>
          {segments('by', ['day', 'employee'])}
        </Captioned>
        <DecimalMarkChoice
          label={t('desk.export.decimalMark')}
          value={choices.decimalMark}
          onChange={setter('decimalMark')}
        />
        <SwitchRow
          label={t('desk.export.keepZeros')}
          hint={t('desk.export.keepZerosHint')}
          value={choices.keepZeros}
          onChange={setter('keepZeros')}
        />
      </Panel>
    </Screen>
  );
}
