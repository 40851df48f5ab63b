import {useMutation} from '@tanstack/react-query';
import {okSchema} from '@waybill/contract';
import {useTranslation} from 'react-i18next';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {useAccount, useQueuedSteps} from '@/shared/account/account';
import {Unreachable} from '@/shared/api/errors';

export interface AccountDeletion {
  blockedBecause: string | undefined;
  deleting: boolean;
  error: Error | null;
  confirm(): void;
}

export function useDeleteAccount(): AccountDeletion {
  const {t} = useTranslation();
  const {api, sessions, close, erase} = useAccount();
  const hasJobs = useActiveJobs().length > 0;
  const hasUnsent = useQueuedSteps().length > 0;

  const deletion = useMutation({
    mutationFn: () => api(okSchema, {method: 'DELETE', url: '/drivers/me'}),
    async onSuccess() {
      close();
      await erase();
      await sessions.end();
    },
    // The account may be gone all the same, and then nobody could sign in to erase
    // the rest. If it is not, the phone holds nothing that cannot be fetched again.
    onError: error => error instanceof Unreachable && erase(),
  });

  return {
    blockedBecause:
      hasJobs || hasUnsent
        ? t(hasJobs ? 'errors.has_active_jobs' : 'profile.deleteBlockedByQueue')
        : undefined,
    deleting: deletion.isPending,
    error: deletion.error,
    confirm: deletion.mutate,
  };
}
