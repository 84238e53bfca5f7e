import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Panel, Screen, Stack } from '../components/common';
import { QueueBanner } from '../components/QueueBanner';
import { AddressScanner } from '../components/SignIn/AddressScanner';
import { AppMark } from '../components/SignIn/AppMark';
import { CredentialsForm } from '../components/SignIn/CredentialsForm';
import { ServerAddressForm } from '../components/SignIn/ServerAddressForm';
import { SPACE } from '../constants/theme';
import { getServerAddress, serverAddressIsFixed } from '../services/api/client';
import { greetingKey } from '../utils/dates';

export function SignIn() {
  const { t } = useTranslation();
  const [step, setStep] = useState(getServerAddress() ? 'password' : 'server');
  const [scanned, setScanned] = useState(null);

  function leaveScanner(address) {
    setScanned(address);
    setStep('server');
  }

  if (step === 'scan')
    return <AddressScanner onScanned={leaveScanner} onBack={() => leaveScanner(scanned)} />;
  return (
    <Screen headerless centered>
      <Stack gap="xxl" style={styles.column}>
        <Stack center>
          <AppMark size={64} />
          <Stack center gap="xs">
            <AppText variant="display" role="heading" center>
              {t('common.appName')}
            </AppText>
            <AppText color="muted" center>
              {t('auth.tagline')}
            </AppText>
          </Stack>
        </Stack>
        <Panel>
          <Stack gap="xs">
            <AppText variant="title">{t(greetingKey())}</AppText>
            <AppText color="muted">{t(`auth.intro.${step}`)}</AppText>
          </Stack>
          {step === 'server' ? (
            <ServerAddressForm
              scanned={scanned}
              onScan={() => setStep('scan')}
              onConnected={() => {
                setScanned(null);
                setStep('password');
              }}
            />
          ) : (
            <CredentialsForm method={step} setMethod={setStep} />
          )}
        </Panel>
        <View style={styles.banner}>
          <QueueBanner />
        </View>
        {!serverAddressIsFixed && step !== 'server' && (
          <Button
            variant="plain"
            tone="neutral"
            title={t('auth.server.change', { address: getServerAddress().replace('https://', '') })}
            onPress={() => setStep('server')}
          />
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingBottom: SPACE.sm },
  // The banner brings its own margins.
  banner: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.md },
});
