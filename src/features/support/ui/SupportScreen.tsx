import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/routes';
import {
  Button,
  Card,
  EmptyState,
  ErrorBanner,
  FormTextField,
  LeaveGuard,
  Screen,
  Text,
} from '@/shared/ui';
import {CheckIcon} from '@/shared/ui/icons';
import {useTicketForm} from '../model/useTicketForm';

export function SupportScreen({
  navigation,
}: ScreenProps<'Support'>): ReactElement {
  const {t} = useTranslation();
  const ticket = useTicketForm();

  if (ticket.sent) {
    return (
      <Screen
        title={t('support.title')}
        footer={
          <Button label={t('common.done')} onPress={navigation.goBack} />
        }>
        <EmptyState
          icon={CheckIcon}
          title={t('support.sent')}
          hint={t('support.replyByEmail')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('support.title')}
      footer={
        <>
          <ErrorBanner error={ticket.error} />
          <Button
            label={t('support.send')}
            busy={ticket.sending}
            onPress={ticket.send}
          />
        </>
      }>
      <Card section>
        <Text role="heading" variant="cardTitle">
          {t('support.caption')}
        </Text>
        <Text variant="caption">{t('support.replyByEmail')}</Text>
        <FormTextField
          control={ticket.control}
          name="subject"
          label={t('support.subject')}
          rule={t('support.subjectRule')}
        />
        <FormTextField
          control={ticket.control}
          name="body"
          label={t('support.body')}
          rule={t('support.bodyRule')}
          multiline
        />
      </Card>
      <LeaveGuard unsaved={ticket.edited} />
    </Screen>
  );
}
