import { useTranslation } from 'react-i18next';
import { useEmployeeForm } from '../../hooks/people/useEmployeeForm';
import { Button, Chip, FormPage, Monogram, Outcome, Panel, Row, Screen, Sheet, Stack } from '../common';
import { FaceRecord } from '../FaceApproval/FaceRecord';
import { Trail } from '../Trail';
import { EmployeeFields } from './EmployeeFields';
import { SignInCode } from './SignInCode';

const RECORD_SCREENS = {
  attendance: 'EmployeeAttendance',
  requests: 'EmployeeRequests',
  slips: 'EmployeeSlips',
};

function Added({ employee, code, onDone }) {
  const { t } = useTranslation();
  const footer = (
    <>
      {code.allowed && !code.data && (
        <Button
          large
          variant="accent"
          icon="key-outline"
          title={t('employees.code.issue')}
          busy={code.isPending}
          onPress={() => code.mutate()}
        />
      )}
      <Button
        variant={code.allowed && !code.data ? 'outline' : 'filled'}
        title={t('common.done')}
        onPress={onDone}
      />
    </>
  );
  return (
    <Screen centered footer={footer}>
      <Outcome
        tone="success"
        icon="checkmark"
        title={t('employees.code.added')}
        message={
          code.data
            ? null
            : t(code.allowed ? 'employees.code.addedAdvice' : 'employees.code.forAdministrator', {
                name: employee.fullName,
                email: employee.email,
              })
        }
      />
      {code.data ? (
        <Panel>
          <SignInCode code={code.data} employee={employee} />
        </Panel>
      ) : null}
    </Screen>
  );
}

export function EmployeeForm({ employee }) {
  const { t } = useTranslation();
  const { form, locations, warnings, added, code, save, leave, openRecords } = useEmployeeForm(employee);
  if (added) return <Added employee={added} code={code} onDone={leave} />;

  return (
    <FormPage summary form={{ ...form, submit: save }}>
      {employee && (
        <Panel rows>
          <Row
            left={<Monogram name={employee.fullName} />}
            title={employee.fullName}
            subtitle={employee.employeeNo}
            right={!employee.active && <Chip label={t('employees.inactive')} />}
          />
          {employee.active && !code.allowed && (
            <Row
              icon="key-outline"
              title={t('employees.code.title')}
              subtitle={t('employees.code.forAdministrator', {
                name: employee.fullName,
                email: employee.email,
              })}
            />
          )}
          {employee.active && code.allowed && (
            <Row
              icon="key-outline"
              tone="accent"
              title={t('employees.code.issue')}
              subtitle={t('employees.code.advice')}
              disabled={code.isPending}
              onPress={() => code.mutate()}
            />
          )}
          <Stack row wrap gap="none" style={{ justifyContent: 'space-evenly' }}>
            {Object.entries(RECORD_SCREENS).map(([subject, screen]) => (
              <Button
                key={screen}
                variant="plain"
                title={t(`employees.${subject}`)}
                onPress={() => openRecords(screen)}
              />
            ))}
          </Stack>
        </Panel>
      )}
      <EmployeeFields employee={employee} values={form.values} warnings={warnings} locations={locations} />
      {employee && <FaceRecord employee={employee} />}
      {employee && <Trail entityId={employee.id} revision={code.data ? 1 : 0} />}

      <Sheet sticky visible={Boolean(code.data)} title={t('employees.code.title')} onClose={code.reset}>
        <SignInCode code={code.data} employee={employee} />
        <Button title={t('common.done')} onPress={code.reset} />
      </Sheet>
    </FormPage>
  );
}
