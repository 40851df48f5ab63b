import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {useQueuedSteps} from '@/shared/account/account';
import {Banner, ConfirmSheet} from '@/shared/ui';
import {LogOutIcon} from '@/shared/ui/icons';
import {useSignOut} from '../model/useSignOut';

export function SignOutSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const unsent = useQueuedSteps().length;
  const held = useActiveJobs().length;

  return (
    <ConfirmSheet
      icon={LogOutIcon}
      title={t('profile.signOutTitle')}
      consequence={t('profile.signOutConsequence')}
      confirm={{label: t('profile.signOut'), onPress: signOut}}
      onClose={onClose}>
      {held > 0 && (
        <Banner tone="warning" text={t('shift.stillHolding', {count: held})} />
      )}
      {unsent > 0 && (
        <Banner tone="warning" text={t('profile.unsentOnSignOut')} />
      )}
    </ConfirmSheet>
  );
}
