import attendance from './attendance';
import desk from './desk';
import people from './people';
import places from './places';
import requests from './requests';
import slips from './slips';

// Each subject lists its screens as `{name, component, title, ownHeader?}`. `title` is a text key, or a function
// of the route's params that gives the text. A screen named here is a tab; the rest open above the tabs.
export const TAB_ICONS = {
  Home: 'home',
  Attendance: 'calendar',
  Slips: 'wallet',
  Requests: 'file-tray-full',
  Profile: 'person',
};

const SCREENS = [attendance, desk, people, places, requests, slips].flat();

export const TAB_SCREENS = Object.keys(TAB_ICONS).flatMap((tab) =>
  SCREENS.filter(({ name }) => name === tab),
);
export const STACK_SCREENS = SCREENS.filter(({ name }) => !(name in TAB_ICONS));

export const screenProps = ({ name, component, title, ownHeader }, t) => ({
  name,
  component,
  options: ({ route }) => ({
    title: typeof title === 'function' ? title(route.params ?? {}, t) : t(title),
    headerShown: !ownHeader,
  }),
});
