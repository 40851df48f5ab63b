import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SignOutSheet} from '@/entities/driver/ui/SignOutSheet';
import {Banner, Button, ConfirmSheet, ErrorBanner, Text} from '@/shared/ui';
import {LogOutIcon, TrashIcon} from '@/shared/ui/icons';
import {useDeleteAccount} from '../model/useDeleteAccount';

export function AccountActions(): ReactElement {
  const {t} = useTranslation();
  const deletion = useDeleteAccount();
  const [question, setQuestion] = useState<'signOut' | 'delete' | null>(null);
  const close = () => setQuestion(null);
  const blocked = deletion.blockedBecause !== undefined;

  return (
    <>
      <Button
        variant="plain"
        icon={LogOutIcon}
        label={t('profile.signOut')}
        onPress={() => setQuestion('signOut')}
      />
      <Button
        variant="caution"
        label={t('profile.delete')}
        disabled={blocked}
        onPress={() => setQuestion('delete')}
      />
      {blocked && (
        <Text variant="caption" centered>
          {deletion.blockedBecause}
        </Text>
      )}

      {question === 'signOut' && <SignOutSheet onClose={close} />}
      {question === 'delete' && (
        <ConfirmSheet
          icon={TrashIcon}
          tone="danger"
          title={t('profile.deleteTitle')}
          consequence={t('profile.deleteConsequence')}
          confirm={{
            label: t('profile.deleteConfirm'),
            variant: 'destructive',
            busy: deletion.deleting,
            onPress: deletion.confirm,
          }}
          onClose={close}>
          <Banner tone="warning" text={t('profile.settlePay')} />
          <ErrorBanner error={deletion.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
