import { useTranslation } from 'react-i18next';
import { Button, Outcome, Screen, TitleBar } from '../components/common';
import { ConsentStep } from '../components/FaceEnrolment/ConsentStep';
import { PhotoStep } from '../components/FaceEnrolment/PhotoStep';
import { ReviewStep } from '../components/FaceEnrolment/ReviewStep';
import { useFaceEnrolment } from '../hooks/people/useFaceEnrolment';

export function FaceEnrolment() {
  const { t } = useTranslation();
  const { step, employee, photos, next, sending, agree, toIntro, addPhoto, retake, leave } =
    useFaceEnrolment();

  if (step === 'camera') return <PhotoStep place={next} onTaken={addPhoto} onBack={toIntro} />;
  if (step === 'sent') {
    const message = t(
      employee.faceStatus === 'approved' ? 'faces.pending.replacing' : 'faces.pending.message',
    );
    return (
      <Screen headerless centered footer={<Button large title={t('common.done')} onPress={leave} />}>
        <Outcome tone="warning" icon="hourglass-outline" title={t('faces.pending.title')} message={message} />
      </Screen>
    );
  }
  return (
    <>
      <TitleBar title={t('faces.title')} onBack={step === 'review' ? toIntro : leave} />
      {step === 'review' ? (
        <ReviewStep photos={photos} sending={sending} onRetake={retake} />
      ) : (
        <ConsentStep employee={employee} onAgree={agree} onLeave={leave} />
      )}
    </>
  );
}
