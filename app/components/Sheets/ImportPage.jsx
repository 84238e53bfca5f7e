import { useTranslation } from 'react-i18next';
import { messageOf } from '../../utils/errors';
import { Button, Notice, Screen } from '../common';

function actionOf(job, { isChecking, report, count }, t) {
  if (isChecking) return t('sheets.checking');
  if (report?.errorCount) return t('sheets.errors', { count: report.errorCount });
  if (count) return t(`sheets.${job}.apply`, { count });
  return t(report ? 'sheets.nothingToDo' : `sheets.${job}.apply`);
}

/** The screen around a `useSheetImport`. Its button says what it will do, or why it cannot. `job` is staff or slips. */
export function ImportPage({ job, sheet, onApply, children }) {
  const { t } = useTranslation();
  const { slot, applied, applyError, canApply, isApplying, isChecking } = sheet;
  const footer = slot.file && (
    <>
      {applyError && <Notice tone="error" message={messageOf(applyError)} />}
      <Button
        large
        title={actionOf(job, sheet, t)}
        disabled={!canApply}
        busy={isApplying || isChecking}
        onPress={onApply}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {applied && (
        <Notice
          tone="success"
          title={t(`sheets.${job}.done`)}
          message={t(
            applied.created + applied.updated ? `sheets.${job}.doneMessage` : 'sheets.doneBefore',
            applied,
          )}
        />
      )}
      {children}
    </Screen>
  );
}
