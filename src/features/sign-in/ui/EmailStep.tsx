import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ErrorBanner, FormTextField, Text} from '@/shared/ui';
import type {SignIn} from '../model/useSignIn';

export function EmailStep({signIn}: {signIn: SignIn}): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {email: signIn.lastEmail},
  });
  const submit = () => handleSubmit(({email}) => signIn.sendCode(email))();

  return (
    <>
      <Text role="heading" variant="headline">
        {t('signIn.title')}
      </Text>
      <Text variant="caption">{t('signIn.intro')}</Text>
      {signIn.sessionExpired && (
        <Banner tone="warning" text={t('signIn.expired')} />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        rule={t('signIn.emailRule')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={signIn.error} />
      <Button
        label={t(signIn.error ? 'common.retry' : 'signIn.sendCode')}
        busy={signIn.busy}
        onPress={submit}
      />
    </>
  );
}
