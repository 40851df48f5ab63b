import {CODE_LENGTH} from '@waybill/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '@/shared/i18n/format';
import {useSecondsUntil} from '@/shared/lib/useSecondsUntil';
import {Button, ErrorBanner, Inline, Text} from '@/shared/ui';
import type {SentCode, SignIn} from '../model/useSignIn';
import {CodeCells} from './CodeCells';

const RESEND_SECONDS = 30;

export function CodeStep({
  signIn,
  sentCode: {email, sentAt},
}: {
  signIn: SignIn;
  sentCode: SentCode;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [code, setCode] = useState('');
  const resendIn = useSecondsUntil(
    sentAt + RESEND_SECONDS * 1000,
    RESEND_SECONDS,
  );

  return (
    <>
      <Text role="heading" variant="headline">
        {t('signIn.checkEmail')}
      </Text>
      <Text variant="caption">{t('signIn.codeSent', {email})}</Text>
      <CodeCells code={code} onChange={setCode} />
      <ErrorBanner error={signIn.error} />
      <Button
        label={t('signIn.submit')}
        disabled={code.length < CODE_LENGTH}
        busy={signIn.busy}
        onPress={() => signIn.verify(code)}
      />
      <Inline style={styles.links}>
        <Button
          variant="link"
          label={t('signIn.changeEmail')}
          onPress={signIn.changeEmail}
        />
        {resendIn > 0 ? (
          <Text variant="caption">
            {t('signIn.resendIn', {time: format.countdown(resendIn)})}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('signIn.resend')}
            disabled={signIn.busy}
            onPress={() => signIn.sendCode(email)}
          />
        )}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  links: {flexWrap: 'wrap', justifyContent: 'space-between'},
});
