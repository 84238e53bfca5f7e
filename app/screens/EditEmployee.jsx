import { LoadedScreen } from '../components/common';
import { EmployeeForm } from '../components/EditEmployee/EmployeeForm';
import { useRecordToEdit } from '../hooks/useRecordToEdit';
import { fetchEmployee } from '../services/api/employees';

export function EditEmployee({ route }) {
  const query = useRecordToEdit('employee', route.params?.id, fetchEmployee);
  return <LoadedScreen query={query}>{(employee) => <EmployeeForm employee={employee} />}</LoadedScreen>;
}
