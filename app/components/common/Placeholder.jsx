import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Panel } from './Panel';
import { Stack } from './Stack';

/** Stands where content would be, and says what to do next. `action` is a Button's props. */
export function Placeholder({ icon, tone = 'accent', title, message, action, children }) {
  return (
    <Panel>
      <Stack center style={styles.placeholder}>
        <IconTile icon={icon} tone={tone} size={52} />
        <Stack center gap="xs">
          <AppText variant="heading" role="heading" center>
            {title}
          </AppText>
          {message ? (
            <AppText color="muted" center style={styles.message}>
              {message}
            </AppText>
          ) : null}
        </Stack>
        {action && <Button variant="tinted" style={styles.action} {...action} />}
        {children}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingVertical: SPACE.lg },
  message: { maxWidth: 320 },
  action: { marginTop: SPACE.xs, minWidth: 160 },
});
