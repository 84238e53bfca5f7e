import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import { Chip, Monogram, Panel, Row, Stack } from '../common';
import { TONE_OF_STAGE } from './StageCounts';

export function RolloutPerson({
  person: { fullName, employeeNo, department, locationName, stage },
  onPress,
}) {
  const { t } = useTranslation();
  const where = [employeeNo, department, locationName].filter(Boolean).join(' · ');
  const standing = t(`rollout.stages.${stage}`);
  return (
    <Panel rows>
      <Row
        left={<Monogram name={fullName} size={44} />}
        title={fullName}
        subtitle={where}
        label={[fullName, standing, where].join(', ')}
        onPress={onPress}
      >
        <Stack style={{ marginTop: SPACE.xs }}>
          <Chip dot label={standing} tone={TONE_OF_STAGE[stage]} />
        </Stack>
      </Row>
    </Panel>
  );
}
