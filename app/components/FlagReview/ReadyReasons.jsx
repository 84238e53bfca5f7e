import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Captioned } from '../common';
import { Pill, PillRow } from '../Filters/Pill';

/** The usual reasons for `action`, to fill a Form's `reason`. With `submits`, choosing one is the decision. */
export function ReadyReasons({ action, submits }) {
  const { t } = useTranslation();
  const { values, isSubmitting, setFieldValue, submit } = useFormikContext();
  async function choose(reason) {
    await setFieldValue('reason', reason);
    if (submits) submit();
  }
  return (
    <Captioned label={t(submits ? `review.${action}.atOnce` : 'review.usualReasons')}>
      <PillRow>
        {t(`review.${action}.reasons`, { returnObjects: true }).map((reason) => (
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
