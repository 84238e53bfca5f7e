import { useTranslation } from 'react-i18next';
import { Button, Panel, Row, Screen, Segments } from '../components/common';
import { FaceRow } from '../components/Profile/FaceRow';
import { ProfileHero } from '../components/Profile/ProfileHero';
import { useProfile } from '../hooks/people/useProfile';
import { APPEARANCES } from '../redux/preferencesSlice';

export function Profile({ navigation }) {
  const { t } = useTranslation();
  const { employee, refresh, appearance, chooseAppearance, askToSignOut } = useProfile();
  const open = (screen) => () => navigation.navigate(screen);

  const facts = {
    employeeNo: employee.employeeNo,
    workMode: t(`common.workMode.${employee.workMode}`),
    location: employee.locationName,
    supervisor: employee.supervisorName,
    role: t(`common.role.${employee.role}`),
  };

  return (
    <Screen onRefresh={refresh}>
      <ProfileHero employee={employee} />
      <Panel rows title={t('profile.contact.title')}>
        <Row icon="mail-outline" title={t('profile.email')} subtitle={employee.email} />
        <Row
          icon="call-outline"
          title={t('profile.contact.phone')}
          subtitle={employee.phone || t('profile.notSet')}
          onPress={open('EditContact')}
        />
        <Row
          icon="medkit-outline"
          title={t('profile.contact.emergency')}
          subtitle={employee.emergencyContact || t('profile.notSet')}
          onPress={open('EditContact')}
        />
      </Panel>
      <Panel rows title={t('profile.employment')} subtitle={t('profile.keptByHr')}>
        {Object.entries(facts).map(([fact, value]) => (
          <Row key={fact} title={t(`profile.facts.${fact}`)} value={value ?? t('common.none')} />
        ))}
      </Panel>
      <Panel rows title={t('profile.security')}>
        <Row
          icon="lock-closed-outline"
          title={t(employee.hasPassword ? 'profile.password.title' : 'auth.password.title')}
          onPress={open(employee.hasPassword ? 'ChangePassword' : 'SetPassword')}
        />
        {employee.workMode === 'head_office' && (
          <FaceRow employee={employee} onPress={open('FaceEnrolment')} />
        )}
      </Panel>
      <Panel title={t('profile.appearance.title')}>
        <Segments
          options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
          value={appearance}
          onChange={chooseAppearance}
        />
      </Panel>
      <Button
        variant="tinted"
        tone="error"
        icon="log-out-outline"
        title={t('profile.signOut.action')}
        onPress={askToSignOut}
      />
    </Screen>
  );
}
