import { useTranslation } from 'react-i18next';
import { ROLES, WORK_MODES } from '../../../rules/employeeForm.js';
import { ChoiceField, ClearFieldButton, DateField, Notice, Panel, SwitchField, TextField } from '../common';
import { SupervisorField } from './SupervisorField';

export function EmployeeFields({ employee, values, warnings, locations }) {
  const { t } = useTranslation();
  const choices = (kind, all) =>
    all.map((value) => ({
      value,
      label: t(`common.${kind}.${value}`),
      hint: t(`employees.${kind}Hints.${value}`),
    }));
  const field = (name, icon) => ({ name, icon, label: t(`employees.${name}`) });
  const exact = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

  return (
    <>
      <Panel icon="person-outline" title={t('employees.person')}>
        <TextField {...field('fullName', 'person-outline')} {...exact} autoCapitalize="words" />
        <TextField {...field('employeeNo', 'id-card-outline')} {...exact} />
        <TextField {...field('email', 'mail-outline')} {...exact} inputMode="email" />
        <TextField {...field('phone', 'call-outline')} {...exact} inputMode="tel" />
        <TextField {...field('emergencyContact', 'medkit-outline')} />
      </Panel>
      <Panel icon="briefcase-outline" title={t('employees.job')}>
        <TextField {...field('department', 'git-network-outline')} />
        <TextField {...field('position', 'ribbon-outline')} />
        <ChoiceField {...field('workMode', 'business-outline')} options={choices('workMode', WORK_MODES)} />
        <ChoiceField
          {...field('location', 'location-outline')}
          name="locationId"
          options={[...locations.options, { value: null, label: t('common.none') }]}
          placeholder={employee?.locationName}
          hint={warnings.locationId}
        >
          {locations.error && (
            <Notice
              tone="error"
              message={locations.error.message}
              action={t('common.retry')}
              onPress={() => locations.refetch()}
            />
          )}
        </ChoiceField>
        <SupervisorField employee={employee} />
        <TextField {...field('leaveBalance', 'sunny-outline')} name="leaveBalanceDays" inputMode="decimal" />
        <DateField
          {...field('joinedOn', 'calendar-outline')}
          hint={t(`employees.joinedOnHint.${employee ? 'added' : 'new'}`)}
        />
        {employee && (
          <DateField
            {...field('leftOn', 'calendar-outline')}
            hint={t(`employees.leftOnHint.${values.active && !employee.active ? 'returning' : 'usual'}`)}
          />
        )}
        {employee && <ClearFieldButton name="leftOn" title={t('employees.clearLeftOn')} />}
      </Panel>
      <Panel icon="key-outline" title={t('employees.account')}>
        <ChoiceField {...field('role', 'shield-outline')} options={choices('role', ROLES)} />
        {employee && (
          <SwitchField name="active" label={t('employees.active')} hint={t('employees.activeHint')} />
        )}
        {employee && (
          <TextField
            {...field('reason', 'create-outline')}
            hint={t('employees.reasonHint')}
            maxLength={500}
          />
        )}
      </Panel>
    </>
  );
}
