import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ConfirmProvider } from '../components/common/ConfirmProvider';
import { SheetHost } from '../components/common/SheetFrame';
import { Toasts } from '../components/common/Toasts';
import { useTheme } from '../hooks/common/useTheme';

/** The navigation container, and what is drawn above every screen: sheets, questions and toasts. */
export function NavigationRoot({ children, ...container }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
    },
  };
  const formatter = (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · ');

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter }} {...container}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <SheetHost>
        <ConfirmProvider>{children}</ConfirmProvider>
      </SheetHost>
      <Toasts />
    </NavigationContainer>
  );
}
