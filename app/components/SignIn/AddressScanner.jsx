import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressProblem } from '../../../rules/serverAddress.js';
import { useCamera } from '../../hooks/clock/useCamera';
import { onBackKey } from '../../services/device/backKey';
import { CameraStage } from '../Camera/CameraStage';
import { PromptWords } from '../Camera/PromptWords';
import { Notice, Stack } from '../common';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** Reads the server's address from a code strip. Only a phone needs it: a browser knows its server. */
export function AddressScanner({ onScanned, onBack }) {
  const { t } = useTranslation();
  const camera = useCamera();
  const [sawOtherCode, setSawOtherCode] = useState(false);
  useEffect(() => onBackKey(onBack), [onBack]);

  return (
    <CameraStage
      camera={camera}
      title={t('auth.server.scan')}
      onBack={onBack}
      guide="square"
      facing="back"
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => (addressProblem(data) ? setSawOtherCode(true) : onScanned(data))}
    >
      <Stack style={{ minHeight: 68, justifyContent: 'center' }}>
        {sawOtherCode ? (
          <Notice tone="error" title={t('auth.server.otherCode')} />
        ) : (
          <PromptWords title={t('auth.server.aim')} advice={t('auth.server.aimAdvice')} />
        )}
      </Stack>
    </CameraStage>
  );
}
