import { useTranslation } from 'react-i18next';
import { Button, Stack } from '../common';

const HALF = { flexGrow: 1, flexBasis: 110 };

/** `actions` come from `useRequestActions`. */
export function DecisionButtons({ request, actions, style }) {
  const { t } = useTranslation();
  const busy = actions.busyId === request.id;
  return (
    <Stack row wrap style={style}>
      <Button
        title={t('requests.actions.reject')}
        variant="tinted"
        tone="error"
        disabled={busy}
        style={HALF}
        onPress={() => actions.reject(request)}
      />
      <Button
        title={t('requests.actions.approve')}
        busy={busy}
        style={HALF}
        onPress={() => actions.approve(request)}
      />
    </Stack>
  );
}
