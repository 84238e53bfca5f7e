import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import { Chip, Monogram, Panel, Row, Stack } from '../common';

export function DirectoryCard({ employee, selected, onChoose }) {
  const { t } = useTranslation();
  const job = [employee.position, employee.department].filter(Boolean).join(' · ');
  const mode = t(`common.workMode.${employee.workMode}`);
  const inactive = employee.active === false && t('directory.inactive');
  const spoken = [employee.fullName, job, mode, inactive].filter(Boolean).join(', ');

  return (
    <Panel rows selected={selected}>
      <Row
        accessible
        aria-label={spoken}
        label={spoken}
        left={<Monogram name={employee.fullName} size={44} />}
        title={employee.fullName}
        subtitle={job}
        onPress={onChoose && (() => onChoose(employee))}
      >
        <Stack row wrap gap="xs" style={{ marginTop: SPACE.xs }}>
          <Chip label={mode} tone={employee.workMode === 'operational' ? 'info' : 'neutral'} />
          {employee.employeeNo ? <Chip label={employee.employeeNo} /> : null}
          {inactive && <Chip label={inactive} tone="error" />}
        </Stack>
      </Row>
    </Panel>
  );
}
