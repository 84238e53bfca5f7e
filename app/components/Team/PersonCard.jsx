import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceSheet, Monogram, Panel, Row, Stack } from '../common';

const RECORDS = { EmployeeAttendance: 'calendar-outline', EmployeeRequests: 'file-tray-full-outline' };

/** A person in a list, with `marks` (`{label, tone}`) beneath. It leads to their attendance and requests. */
export function PersonCard({ employee: { id, fullName, position }, marks = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <Panel rows>
        <Row
          left={<Monogram name={fullName} />}
          title={fullName}
          subtitle={position}
          label={[fullName, position, ...marks.map(({ label }) => label)].filter(Boolean).join(', ')}
          onPress={() => setChoosing(true)}
        >
          {marks.length > 0 && (
            <Stack row wrap gap="xs" style={{ marginTop: 4 }}>
              {marks.map((mark) => (
                <Chip key={mark.label} dot {...mark} />
              ))}
            </Stack>
          )}
        </Row>
      </Panel>
      <ChoiceSheet
        visible={choosing}
        title={fullName}
        options={Object.entries(RECORDS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`requests.team.records.${value}`),
        }))}
        onChoose={(screen) => navigation.navigate(screen, { employeeId: id, name: fullName })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
