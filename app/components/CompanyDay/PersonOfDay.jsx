import { SPACE } from '../../constants/theme';
import { marksOfDay } from '../../utils/companyDay';
import { Chip, Monogram, Panel, Row, Stack } from '../common';

export function PersonOfDay({ person, isOpen, onPress }) {
  const { fullName, department } = person.employee;
  const where = [department, person.locationName].filter(Boolean).join(' · ');
  const marks = marksOfDay(person);
  return (
    <Panel rows selected={isOpen}>
      <Row
        left={<Monogram name={fullName} />}
        title={fullName}
        subtitle={where}
        label={[fullName, ...marks.map(({ label }) => label)].join(', ')}
        onPress={onPress}
      >
        <Stack row wrap gap="xs" style={{ marginTop: SPACE.xs }}>
          {marks.map((mark) => (
            <Chip key={mark.label} dot {...mark} />
          ))}
        </Stack>
      </Row>
    </Panel>
  );
}
