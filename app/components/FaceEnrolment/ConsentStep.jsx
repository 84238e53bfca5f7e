import { useTranslation } from 'react-i18next';
import { AppText, Button, IconTile, Panel, Row, Screen, Stack } from '../common';
import { FaceStanding } from './FaceStanding';

const POINTS = { kept: 'images-outline', seen: 'lock-closed-outline', choice: 'hand-left-outline' };

export function ConsentStep({ employee, onAgree, onLeave }) {
  const { t } = useTranslation();
  const settled = employee.faceStatus === 'approved' || employee.facePending;
  const footer = (
    <>
      <Button
        large
        variant={settled ? 'outline' : 'accent'}
        title={t(settled ? 'faces.agreeAgain' : 'faces.agree')}
        onPress={onAgree}
      />
      {!settled && <Button variant="plain" title={t('common.notNow')} onPress={onLeave} />}
    </>
  );

  return (
    <Screen footer={footer}>
      <FaceStanding employee={employee} />
      <Stack center style={{ marginVertical: 8 }}>
        <IconTile icon="scan-outline" tone="accent" size={72} />
        <Stack gap="xs">
          <AppText variant="title" role="heading" center>
            {t('faces.heading')}
          </AppText>
          <AppText color="secondary" center>
            {t('faces.intro')}
          </AppText>
        </Stack>
      </Stack>
      <Panel rows>
        {Object.entries(POINTS).map(([point, icon]) => (
          <Row
            key={point}
            icon={icon}
            title={t(`faces.consent.${point}.title`)}
            subtitle={t(`faces.consent.${point}.text`)}
          />
        ))}
      </Panel>
    </Screen>
  );
}
