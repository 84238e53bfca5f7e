import { useTranslation } from 'react-i18next';
import { AppText, Button, Chip, Loaded, Notice, Panel, Screen, Stack } from '../components/common';
import { QrPicture } from '../components/Sites/QrPicture';
import { useSiteDetail } from '../hooks/places/useSiteDetail';
import { hasShareSheet } from '../services/device/shareFile';

export function SiteDetail({ navigation, route }) {
  const { t } = useTranslation();
  const { query, rotateButton, printButton, shareButton } = useSiteDetail(route.params.id);

  const sheetButtons = hasShareSheet ? (
    <>
      <Button large icon="print-outline" title={t('sites.print')} {...printButton} />
      <Button variant="outline" icon="share-outline" title={t('sites.share')} {...shareButton} />
    </>
  ) : (
    <Button large icon="download-outline" title={t('sites.download')} {...shareButton} />
  );

  const renderSite = ({ payload, ...site }) => (
    <>
      {!site.active && <Notice tone="warning" title={t('sites.inactive')} message={t('sites.inactiveWhy')} />}
      {site.active && site.locationActive === false && (
        <Notice
          tone="warning"
          title={t('sites.locationInactive')}
          message={t('sites.locationInactiveWhy', { name: site.locationName })}
        />
      )}
      <Panel>
        <Stack center>
          <Stack center gap="xs">
            <AppText variant="title" role="heading" center>
              {site.name}
            </AppText>
            <AppText color="muted" center>
              {site.locationName}
            </AppText>
          </Stack>
          {site.active && <QrPicture payload={payload} label={t('sites.codeOf', { name: site.name })} />}
          <Chip tone="accent" label={t('sites.version', { qrVersion: site.qrVersion })} />
        </Stack>
      </Panel>
      <Stack gap="sm">
        {site.active && sheetButtons}
        <Button
          variant="outline"
          icon="create-outline"
          title={t('sites.edit')}
          onPress={() => navigation.navigate('EditSite', { site })}
        />
        <Button
          variant="tinted"
          tone="warning"
          icon="sync-outline"
          title={t('sites.rotate.action')}
          {...rotateButton}
        />
      </Stack>
    </>
  );

  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>{renderSite}</Loaded>
    </Screen>
  );
}
