import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';
import {useRuntime} from '@/shared/runtime/runtime';
import {createQueryClient} from '../queryClient';
import {SignedIn} from './SignedIn';

function SignedOut(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SignInScreen />
    </QueryClientProvider>
  );
}

export function SessionGate(): ReactElement {
  const session = useStore(useRuntime().sessions.store, state => state.session);
  return session ? (
    <SignedIn key={session.token} session={session} />
  ) : (
    <SignedOut />
  );
}
