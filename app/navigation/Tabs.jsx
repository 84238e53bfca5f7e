import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AboveTabs } from '../hooks/common/useBottomInset';
import { renderHeader } from './Header';
import { guardScreen } from './ScreenGuard';
import { screenProps, TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const { t } = useTranslation();
  return (
    <AboveTabs value>
      <Tab.Navigator
        screenLayout={guardScreen}
        screenOptions={{ header: renderHeader }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TAB_SCREENS.map((screen) => (
          <Tab.Screen key={screen.name} {...screenProps(screen, t)} />
        ))}
      </Tab.Navigator>
    </AboveTabs>
  );
}
