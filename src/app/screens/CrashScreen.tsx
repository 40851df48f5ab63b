import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '@/shared/ui';
import {CircleAlertIcon} from '@/shared/ui/icons';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CircleAlertIcon}
      title={t('common.crashTitle')}
      hint={t('common.crashHint')}>
      <Button label={t('common.retry')} onPress={resetErrorBoundary} />
    </EmptyState>
  );
}
