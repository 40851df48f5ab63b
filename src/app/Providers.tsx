import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {KeyboardAvoidingView} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createFormat, FormatProvider} from '@/shared/i18n/format';
import {createI18n} from '@/shared/i18n/i18n';
import type {Services} from '@/shared/services';
import {themedStyles} from '@/shared/theme';
import {Fill, ToastHost} from '@/shared/ui';

export function Providers({
  services,
  children,
}: PropsWithChildren<{services: Services}>): ReactElement {
  const styles = useStyles();
  const [i18n] = useState(() => createI18n(services.locale.languageTags()));
  const [format] = useState(() =>
    createFormat(services.locale.languageTags()[0], i18n.t),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={services.windowMetrics}>
        <I18nextProvider i18n={i18n}>
          <FormatProvider value={format}>
            {/* One for the whole app, so that screens and sheets alike end above the keyboard. */}
            <KeyboardAvoidingView behavior="padding" style={styles.page}>
              <Fill>
                <ToastHost>{children}</ToastHost>
              </Fill>
            </KeyboardAvoidingView>
          </FormatProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
}));
