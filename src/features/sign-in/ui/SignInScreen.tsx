import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {radii, spacing, themedStyles, useTheme} from '@/shared/theme';
import {Card, Inline, Mark, Text} from '@/shared/ui';
import {useSignIn} from '../model/useSignIn';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const styles = useStyles();
  const signIn = useSignIn();
  const {sentCode} = signIn;

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <Card section style={styles.card}>
          <Inline>
            <View style={styles.logo}>
              <Mark size={26} color={colors.onFill} />
            </View>
            <Text variant="headline">{t('common.appName')}</Text>
          </Inline>
          {sentCode ? (
            <CodeStep
              key={sentCode.sentAt}
              signIn={signIn}
              sentCode={sentCode}
            />
          ) : (
            <EmailStep signIn={signIn} />
          )}
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.gutter},
  card: {padding: 20, gap: spacing.gap},
  logo: {padding: 7, borderRadius: radii.field, backgroundColor: colors.main},
}));
