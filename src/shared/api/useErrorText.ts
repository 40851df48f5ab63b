import {useTranslation} from 'react-i18next';
import {isRefusedWith, Unreachable} from './errors';

const EXPLAINED_CODES = [
  'code_invalid',
  'rate_limited',
  'mail_unavailable',
  'suspended',
  'has_active_jobs',
  'licence_required',
  'not_an_image',
  'too_large',
  'order_taken',
  'job_limit_reached',
  'offer_ended',
] as const;

/** Puts a failed request in the driver's words and language. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return error => {
    const code = EXPLAINED_CODES.find(each => isRefusedWith(error, each));
    return t(
      `errors.${code ?? (error instanceof Unreachable ? 'unreachable' : 'unknown')}`,
    );
  };
}
