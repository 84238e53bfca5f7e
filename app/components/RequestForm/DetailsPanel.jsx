import { useTranslation } from 'react-i18next';
import { needsDocument } from '../../../rules/requestChecks.js';
import { LEAVE_TYPES } from '../../../rules/requestForms.js';
import { ChoiceField, Panel, TextField } from '../common';
import { DocumentField } from './DocumentField';

export function DetailsPanel({ type, days }) {
  const { t } = useTranslation();
  return (
    <Panel icon="document-text-outline" title={t('requests.form.details')}>
      {type === 'leave' && (
        <ChoiceField
          name="leaveType"
          label={t('requests.form.leaveType')}
          hint={t('requests.form.leaveTypeHint')}
          options={LEAVE_TYPES.map((value) => ({ value, label: t(`requests.leaveType.${value}`) }))}
        />
      )}
      {type === 'sick' && <DocumentField name="attachmentKey" required={needsDocument(days)} />}
      <TextField
        name="note"
        label={t(type === 'overtime' ? 'common.reason' : 'requests.form.note')}
        placeholder={t(`requests.form.noteHint.${type}`)}
        multiline
      />
    </Panel>
  );
}
