import { useTranslation } from 'react-i18next';
import { messageOf } from '../../utils/errors';
import { AppText, Button, Notice, Panel, Screen, Stack } from '../common';
import { PhotoStrip } from '../Punch/PhotoStrip';

export function ReviewStep({ photos, sending, onRetake }) {
  const { t } = useTranslation();
  const { error, isPending } = sending;
  // The same photos would be refused again, so after a refusal the only way on is to retake.
  const refused = error?.status === 422;
  const faulty = refused ? error.photo : null;

  const footer = (
    <>
      {!refused && (
        <Button
          large
          variant="accent"
          title={t('faces.send')}
          busy={isPending}
          onPress={() => sending.mutate()}
        />
      )}
      {faulty != null && (
        <Button
          large
          variant="accent"
          title={t('faces.retakeOne', { number: faulty + 1 })}
          onPress={() => onRetake(faulty)}
        />
      )}
      <Button
        variant="outline"
        title={t('faces.retakeAll')}
        disabled={isPending}
        onPress={() => onRetake()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Panel>
        <Stack gap="xs">
          <AppText variant="title" role="heading">
            {t('faces.review')}
          </AppText>
          <AppText color="secondary">{t('faces.reviewAdvice')}</AppText>
        </Stack>
        <PhotoStrip
          photos={photos.map((uri, index) => ({ uri, caption: t('faces.photo', { number: index + 1 }) }))}
        />
      </Panel>
      {error && (
        <Notice
          tone="error"
          title={faulty == null ? undefined : t('faces.photo', { number: faulty + 1 })}
          message={messageOf(error)}
        />
      )}
    </Screen>
  );
}
