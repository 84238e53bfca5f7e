import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { employeeForm } from '../../rules/employeeForm.js';
import { changeEmployee, createEmployee, issueSignInCode } from '../services/api/employees';
import { changesBetween, valuesFrom } from '../utils/changes';
import { messageOf } from '../utils/errors';
import { showToast } from '../utils/toast';
import { useConfirm } from './useConfirm';
import { useLocationOptions } from './useLocationOptions';
import { useScreenForm } from './useScreenForm';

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
};

/** The form for `employee`, or for a new one when that is null; `added` is the new one once saved. */
export function useEmployeeForm(employee) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const [added, setAdded] = useState(null);
  const locations = useLocationOptions(employee?.locationId);

  async function change(values, reason) {
    const saved = await changeEmployee(employee.id, {
      ...changesBetween(employee, values),
      ...(reason && { reason }),
    });
    showToast({ title: t('employees.saved', { name: saved.fullName }) });
    navigation.goBack();
  }

  const form = useScreenForm({
    initialValues: { ...valuesFrom(employee, BLANK), reason: '' },
    schema: employeeForm,
    async onSubmit({ reason, ...values }) {
      if (employee) await change(values, reason.trim());
      else setAdded(await createEmployee(values));
      queryClient.invalidateQueries({ queryKey: ['employees'] });
    },
  });

  const code = useMutation({
    mutationFn: () => issueSignInCode((employee ?? added).id),
    onError: (error) => showToast({ tone: 'error', title: messageOf(error) }),
    gcTime: 0,
  });

  const confirmDeactivation = () =>
    confirm({
      title: t('employees.deactivate.title', { name: employee.fullName }),
      message: t('employees.deactivate.message'),
      confirmLabel: t('employees.deactivate.confirm'),
      danger: true,
    });

  return {
    form,
    locations,
    added,
    code,
    async save() {
      const deactivating = employee?.active && !form.values.active;
      if (!deactivating || (await confirmDeactivation())) form.submit();
    },
    leave: () => navigation.goBack(),
    openRecords: (screen) =>
      navigation.navigate(screen, { employeeId: employee.id, name: employee.fullName }),
  };
}
