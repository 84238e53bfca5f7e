import { NavigationContext, NavigationRouteContext, useNavigation, useRoute } from '@react-navigation/native';
import { isValidElement, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DESK } from '../../constants/theme';
import { UnsavedListener } from '../../hooks/common/useScreenForm';
import { useSettling } from '../../hooks/common/useSettling';
import { useTheme } from '../../hooks/common/useTheme';
import { Placeholder } from './Placeholder';
import { Screen } from './Screen';

/** Draws a screen as if it had been navigated to: its `goBack` closes the pane, and `replace` refills it. */
function PaneScreen({ pane: { screen, params, show, noteUnsaved }, Detail }) {
  const [outerNavigation, outerRoute] = [useNavigation(), useRoute()];
  const route = useMemo(() => ({ ...outerRoute, params }), [outerRoute, params]);
  const navigation = useMemo(() => {
    // An answer that comes after another detail was opened must leave that one alone.
    const showInstead = (next) => show((shown) => (shown === params ? next : shown));
    return {
      ...outerNavigation,
      goBack: () => showInstead(null),
      replace: (name, next) => (name === screen ? showInstead(next) : outerNavigation.navigate(name, next)),
      setParams: (changes) => showInstead({ ...params, ...changes }),
      setOptions() {},
    };
  }, [outerNavigation, screen, params, show]);

  return (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>
        <UnsavedListener value={noteUnsaved}>
          <Detail navigation={navigation} route={route} />
        </UnsavedListener>
      </NavigationRouteContext>
    </NavigationContext>
  );
}

const drawVacant = (vacant) =>
  isValidElement(vacant) ? (
    vacant
  ) : (
    <Screen centered>
      <Placeholder {...vacant} />
    </Screen>
  );

/**
 * A list's Screen (`children`), with the screen component `Detail` beside it at a desk. `pane` comes from
 * `usePane`, and `vacant` stands there until something is opened: an element, or a Placeholder's props.
 */
export function ListAndDetail({ pane, Detail, vacant, children }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isDesk, params, close } = pane;
  const shown = params && JSON.stringify(params);
  const whileSettling = useSettling(shown ? [shown] : []);
  // A window that is narrowed keeps its open detail, which may hold typed text. Back then returns to the list.
  const onBack = shown && !isDesk ? close : null;
  useLayoutEffect(() => navigation.setOptions({ wide: isDesk, onBack }), [navigation, isDesk, onBack]);

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={styles.columns}>
        <View style={isDesk ? styles.list : [styles.fill, shown && styles.hidden]}>{children}</View>
        {(isDesk || shown) && (
          <View
            style={[styles.fill, whileSettling, isDesk && [styles.detail, { borderColor: colors.outline }]]}
          >
            {shown ? <PaneScreen key={shown} pane={pane} Detail={Detail} /> : drawVacant(vacant)}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: DESK.widest, alignSelf: 'center' },
  list: { width: '43%' },
  detail: { borderStartWidth: StyleSheet.hairlineWidth },
  hidden: { display: 'none' },
});
