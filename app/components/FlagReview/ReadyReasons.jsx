import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Captioned } from '../common';
import { Pill, PillRow } from '../Filters/Pill';

/** The usual reasons for `action`, to fill a Form's `reason`. With `submits`, choosing one is the decision. */
export function ReadyReasons({ action, submits }) {
  const { t } = useTranslation();
  const { values, failure, isSubmitting, setFieldValue, submit } = useFormikContext();
  const reasons = t(`review.${action}.reasons`, { returnObjects: true });
  // In a tall sheet, the form's own error is scrolled out of sight.
  const error = submits && reasons.includes(values.reason) ? failure : null;

  async function choose(reason) {
    await setFieldValue('reason', reason);
    if (submits) submit();
  }
  return (
    <Captioned label={t(submits ? `review.${action}.atOnce` : 'review.usualReasons')} error={error}>
      <PillRow>
        {reasons.map((reason) => (
          <Pill
            key={reason}
            title={reason}
            chosen={values.reason === reason}
            disabled={isSubmitting}
            onPress={() => choose(reason)}
          />
        ))}
      </PillRow>
    </Captioned>
  );
}
