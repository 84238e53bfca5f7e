import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../rules/writtenDate.js';
import { Button, Loaded, Notice, Panel, Placeholder, Row, Screen } from '../components/common';
import { useRestoreCheck } from '../hooks/desk/useRestoreCheck';
import { messageOf } from '../utils/errors';

const AREAS = [
  { name: 'staff', icon: 'people-outline', screen: 'Directory' },
  { name: 'sites', icon: 'qr-code-outline', screen: 'Sites' },
  { name: 'punches', icon: 'flag-outline', screen: 'FlagReview' },
  { name: 'faces', icon: 'happy-outline', screen: 'FaceApproval' },
  { name: 'requests', icon: 'file-tray-full-outline', screen: 'Team' },
  { name: 'slips', icon: 'receipt-outline', screen: 'PublishSlips' },
];

export function RestoreCheck({ navigation }) {
  const { t } = useTranslation();
  const { query, failure, finishButton } = useRestoreCheck();

  const renderList = ({ gap, administrators }) => (
    <>
      <Notice
        tone="warning"
        title={t('server.restore.gap', {
          from: formatInstant(gap.backupAt),
          to: formatInstant(gap.restoredAt),
        })}
        message={t('server.restore.gapWhy')}
      />
      <Panel rows title={t('server.restore.administrators')} subtitle={t('server.restore.administratorsWhy')}>
        {administrators.map(({ id, fullName, email }) => (
          <Row
            key={id}
            icon="shield-outline"
            tone="error"
            title={fullName}
            subtitle={email}
            onPress={() => navigation.navigate('EditEmployee', { id })}
          />
        ))}
      </Panel>
      <Panel rows title={t('server.restore.rest')}>
        {AREAS.map(({ name, icon, screen }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`server.restore.${name}.title`)}
            subtitle={t(`server.restore.${name}.advice`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Panel>
      {failure && <Notice tone="error" message={messageOf(failure)} />}
      <Button large title={t('server.restore.finish')} {...finishButton} />
    </>
  );

  const nothingLeft = (
    <Placeholder
      icon="checkmark-done-outline"
      tone="success"
      title={t('server.restore.done')}
      message={t('server.restore.doneWhy')}
      action={{ title: t('server.restore.back'), onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>{(restore) => (restore.gap ? renderList(restore) : nothingLeft)}</Loaded>
    </Screen>
  );
}
