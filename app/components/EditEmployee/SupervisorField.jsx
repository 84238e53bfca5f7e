import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/common/useFormField';
import { useSearch } from '../../hooks/common/useSearch';
import { useEmployeeMatches } from '../../queries/employees';
import { AppText, Captioned, ChoiceSheet, Notice, OpenerBox, SearchBox } from '../common';

function SupervisorSheet({ employeeId, ...sheet }) {
  const { t } = useTranslation();
  const { text, term, onChangeText } = useSearch();
  const { data, error, refetch } = useEmployeeMatches(term);
  const people = (data?.items ?? [])
    .filter(({ id, active }) => active && id !== employeeId)
    .map(({ id, fullName, employeeNo, position }) => ({
      value: id,
      label: fullName,
      hint: [employeeNo, position].filter(Boolean).join(' · '),
    }));
  const nobody = { value: null, label: t('common.none'), hint: t('employees.noSupervisor') };

  return (
    <ChoiceSheet
      visible
      options={term ? people : [nobody, ...people]}
      header={
        <SearchBox value={text} onChangeText={onChangeText} placeholder={t('employees.searchSupervisor')} />
      }
      {...sheet}
    >
      {error && (
        <Notice tone="error" message={error.message} action={t('common.retry')} onPress={() => refetch()} />
      )}
      {term && data && people.length === 0 ? (
        <AppText color="muted" center>
          {t('employees.nobodyFound')}
        </AppText>
      ) : null}
    </ChoiceSheet>
  );
}

/** The `supervisorId` field, chosen by searching the directory. */
export function SupervisorField({ employee }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField('supervisorId');
  const [name, setName] = useState(employee?.supervisorName);
  const [open, setOpen] = useState(false);
  const label = t('employees.supervisor');

  const choose = (id, option) => {
    setValue(id);
    setName(option.label);
  };

  return (
    <Captioned label={label} error={error}>
      <OpenerBox
        label={label}
        icon="people-outline"
        text={value ? name : t('common.none')}
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SupervisorSheet
          title={label}
          employeeId={employee?.id}
          value={value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </Captioned>
  );
}
