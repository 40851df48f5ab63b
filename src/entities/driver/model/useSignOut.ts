import {okSchema} from '@waybill/contract';
import {useAccount} from '@/shared/account/account';
import {ignore} from '@/shared/lib/ignore';

/** Works without a network: the token is then only forgotten, and silence ends the offers. */
export function useSignOut(): () => void {
  const {api, sessions, forgetCache} = useAccount();
  return () => {
    api(okSchema, {method: 'POST', url: '/auth/sign-out', data: {}}).catch(
      ignore,
    );
    forgetCache();
    sessions.end();
  };
}
