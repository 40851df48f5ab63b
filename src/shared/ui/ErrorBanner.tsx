import type {ReactElement} from 'react';
import {useErrorText} from '@/shared/api/useErrorText';
import {Banner} from './Banner';

export function ErrorBanner({error}: {error: unknown}): ReactElement | null {
  const errorText = useErrorText();
  return error ? <Banner text={errorText(error)} /> : null;
}
