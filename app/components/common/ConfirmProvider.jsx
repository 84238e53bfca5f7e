import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmContext } from '../../hooks/common/useConfirm';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Draws the question that `useConfirm` asks. */
export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const confirm = useCallback((asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })), []);

  const answer = (agreed) => () => {
    setQuestion(null);
    question.resolve(agreed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet visible title={question.title} subtitle={question.message} onClose={answer(false)}>
          <Button
            title={question.confirmLabel}
            variant={question.danger ? 'tinted' : 'filled'}
            tone="error"
            onPress={answer(true)}
          />
          <Button
            title={question.cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={answer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
