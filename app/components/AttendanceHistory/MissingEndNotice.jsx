import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shortDayOf } from '../../utils/dates';
import { knownTimeOf, missingEndOf, proposalFor } from '../../utils/proposals';
import { Notice } from '../common';

/** Tells the person that one of their shifts lacks an end, and what to do, or where their proposal stands. */
export function MissingEndNotice({ shift, corrections, note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missing = missingEndOf(shift);
  const proposal = proposalFor(shift, corrections);
  const title = t(`attendance.missing.${missing.kind}`, {
    date: shortDayOf(shift.date),
    time: knownTimeOf(shift),
  });

  if (proposal?.status === 'pending') {
    return (
      <Notice icon="hourglass-outline" title={title} message={t('attendance.missing.pending', proposal)} />
    );
  }
  const refusal = proposal?.status === 'rejected' && [
    t('attendance.missing.rejected', proposal),
    proposal.decisionReason,
  ];
  return (
    <Notice
      tone="warning"
      title={title}
      message={(refusal || [note, t('attendance.missing.unpaid')]).filter(Boolean).join(' ')}
      action={t('attendance.propose.action')}
      onPress={() => navigation.navigate('ProposeTime', missing)}
    />
  );
}
