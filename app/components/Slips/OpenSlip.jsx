import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { useIsHr } from '../../hooks/common/useEmployee';
import { useOpenSlip } from '../../hooks/slips/useOpenSlip';
import { hasShareSheet } from '../../services/device/shareFile';
import { Button, Loaded, Notice, ReasonSheet, Screen, Stack } from '../common';
import { SlipFigures } from './SlipFigures';

const HALF = { flex: 1 };

function Withdrawal({ onWithdraw }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        tone="error"
        icon="arrow-undo-outline"
        title={t('slips.withdraw.action')}
        onPress={() => setAsking(true)}
      />
      <ReasonSheet
        danger
        visible={asking}
        title={t('slips.withdraw.title')}
        subtitle={t('slips.withdraw.message')}
        confirmLabel={t('slips.withdraw.confirm')}
        onSubmit={onWithdraw}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function OpenSlip({ id }) {
  const { t } = useTranslation();
  const isHr = useIsHr();
  const { query, saveButton, shareButton, correct, withdraw } = useOpenSlip(id);

  const buttons = (
    <Stack row gap="sm">
      <Button
        variant={hasShareSheet ? 'outline' : 'filled'}
        icon="download-outline"
        title={t('slips.save')}
        style={HALF}
        {...saveButton}
      />
      {hasShareSheet && (
        <Button icon="share-outline" title={t('slips.share')} style={HALF} {...shareButton} />
      )}
    </Stack>
  );

  return (
    <Screen footer={query.data && buttons}>
      <Loaded query={query}>
        {(slip) => (
          <>
            {slip.withdrawn && (
              <Notice
                tone="error"
                title={t('slips.withdrawnOn', { date: formatFullDay(slip.withdrawnAt) })}
                message={slip.withdrawalReason}
              />
            )}
            <SlipFigures slip={slip} />
            {isHr && (
              <Button variant="outline" icon="create-outline" title={t('slips.correct')} onPress={correct} />
            )}
            {isHr && !slip.withdrawn && <Withdrawal onWithdraw={withdraw} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
