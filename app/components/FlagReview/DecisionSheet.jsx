import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../common';
import { ReadyReasons } from './ReadyReasons';

/** Asks HR's reason for `action`, whose texts under `review` are filled from `words`. Warnings are its children. */
export function DecisionSheet({ action, words, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      visible
      title={t(`review.${action}.title`, words)}
      subtitle={t(`review.${action}.explain`, words)}
      placeholder={t('review.ownWords')}
      confirmLabel={t(`review.${action}.confirm`, words)}
      danger={action === 'reject' || action === 'decline'}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {children}
      <ReadyReasons action={action} submits />
    </ReasonSheet>
  );
}
