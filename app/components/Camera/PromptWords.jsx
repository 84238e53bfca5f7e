import { AppText, Stack } from '../common';

/** What to do now, in a camera's bottom panel. */
export function PromptWords({ title, advice, large }) {
  return (
    <Stack gap="xs" aria-live="assertive">
      <AppText variant={large ? 'display' : 'title'} role="heading" center maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText color="secondary" center maxFontSizeMultiplier={1.4}>
        {advice}
      </AppText>
    </Stack>
  );
}
