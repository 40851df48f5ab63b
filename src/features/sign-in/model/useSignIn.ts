import {useMutation} from '@tanstack/react-query';
import {okSchema, verifyReplySchema} from '@waybill/contract';
import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {createApi} from '@/shared/api/api';
import {useRuntime} from '@/shared/runtime/runtime';

export interface SentCode {
  email: string;
  sentAt: number;
}

export interface SignIn {
  /** The email last used, or the one whose session has just expired. */
  lastEmail: string;
  sessionExpired: boolean;
  sentCode: SentCode | null;
  busy: boolean;
  error: Error | null;
  sendCode(email: string): void;
  verify(code: string): void;
  changeEmail(): void;
}

export function useSignIn(): SignIn {
  const {services, clock, sessions} = useRuntime();
  const api = useMemo(() => createApi({services, clock}), [services, clock]);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const expiredEmail = useStore(sessions.store, state => state.expiredEmail);

  const verifying = useMutation({
    mutationFn: async (data: {email: string; code: string}) => {
      const {token, driver} = await api(verifyReplySchema, {
        method: 'POST',
        url: '/auth/verify',
        data,
      });
      await sessions.begin({email: data.email, token, signIn: {driver}});
    },
  });
  const sending = useMutation({
    mutationFn: (email: string) =>
      api(okSchema, {method: 'POST', url: '/auth/code', data: {email}}),
    onMutate: () => verifying.reset(),
    onSuccess: (_reply, email) => setSentCode({email, sentAt: clock.now()}),
  });
  const lastEmail = sending.variables ?? expiredEmail ?? '';

  return {
    lastEmail,
    sessionExpired: expiredEmail !== null,
    sentCode,
    busy: sending.isPending || verifying.isPending,
    error: verifying.error ?? sending.error,
    sendCode: sending.mutate,
    verify: code => verifying.mutate({email: lastEmail, code}),
    changeEmail() {
      verifying.reset();
      setSentCode(null);
    },
  };
}
