import { LoadedScreen } from '../components/common';
import { EmployeeForm } from '../components/EditEmployee/EmployeeForm';
import { useEmployeeToEdit } from '../queries/employees';

export function EditEmployee({ route }) {
  const query = useEmployeeToEdit(route.params?.id);
  return <LoadedScreen query={query}>{(employee) => <EmployeeForm employee={employee} />}</LoadedScreen>;
}
