import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHr } from '../../../rules/access.js';
import { employeeForm } from '../../../rules/employeeForm.js';
import { employeeWarnings } from '../../../rules/recordRules.js';
import { refreshEmployees } from '../../queries/employees';
import { useLocationOptions } from '../../queries/places';
import { refreshRequests } from '../../queries/requests';
import { changeEmployee, createEmployee, issueSignInCode } from '../../services/api/employees';
import { changesBetween, valuesFrom } from '../../utils/changes';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useEmployee } from '../common/useEmployee';
import { useScreenForm } from '../common/useScreenForm';

const BLANK = {
  fullName: '',
  employeeNo: '',
  email: '',
  phone: '',
  emergencyContact: '',
  department: '',
  position: '',
  workMode: 'head_office',
  locationId: null,
  supervisorId: null,
  leaveBalanceDays: 0,
  role: 'employee',
  active: true,
  joinedOn: '',
  leftOn: '',
};

/** The form for `employee`, or for a new one when that is null; `added` is the new one once saved. */
export function useEmployeeForm(employee) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const self = useEmployee();
  const [added, setAdded] = useState(null);
  const locations = useLocationOptions(employee?.locationId);

  async function change(values, reason) {
    const saved = await changeEmployee(employee.id, {
      ...changesBetween(employee, values),
      ...(reason && { reason }),
    });
    flashNotice({ title: t('employees.saved', { name: saved.fullName }) });
    navigation.goBack();
  }

  const form = useScreenForm({
    initialValues: { ...valuesFrom(employee, BLANK), reason: '' },
    schema: employeeForm,
    linkedFields: ['joinedOn', 'leftOn'],
    async onSubmit({ reason, ...values }) {
      if (employee) await change(values, reason.trim());
      else setAdded(await createEmployee(values));
      refreshEmployees();
      refreshRequests();
    },
  });

  const person = employee ?? added;
  const code = useMutation({
    mutationFn: () => issueSignInCode(person.id),
    onError: (error) => flashNotice({ tone: 'error', title: messageOf(error) }),
    gcTime: 0,
  });

  const warnings = employeeWarnings(employee, form.values, employee?.reportCount);
  const confirmWarning = (change, message) =>
    confirm({
      title: t(`employees.${change}.title`, { name: employee.fullName }),
      message,
      confirmLabel: t(`employees.${change}.confirm`),
      danger: true,
    });

  return {
    form,
    locations,
    warnings,
    added,
    // One administrator never gets another's code, which would open their account.
    code: { ...code, allowed: person && (!isHr(person) || person.id === self.id) },
    async save() {
      if (warnings.active && !(await confirmWarning('deactivate', warnings.active))) return;
      if (warnings.role && !(await confirmWarning('demote', warnings.role))) return;
      form.submit();
    },
    leave: () => navigation.goBack(),
    openRecords: (screen) =>
      navigation.navigate(screen, { employeeId: employee.id, name: employee.fullName }),
  };
}
