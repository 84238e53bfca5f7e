import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { i18n } from '../locales';
import { store } from '../redux/store';
import { queryClient } from '../services/queryClient';
import { GestureRoot } from './common/SheetFrame';
import { ThemeProvider } from './common/ThemeProvider';

export function AppProviders({ children }) {
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>{children}</ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
