import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useErrorText} from '@/shared/api/useErrorText';
import {useTheme} from '@/shared/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {CircleAlertIcon, WifiOffIcon} from './icons';

export type QueryProgress = Pick<UseQueryResult, 'isPaused' | 'error'> & {
  refetch(): unknown;
};

/** The no-network, error or loading state of a query that has nothing to show. */
export function NoDataYet({query}: {query: QueryProgress}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const errorText = useErrorText();

  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOffIcon}
        title={t('common.noNetwork')}
        hint={t('common.loadsWhenConnected')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title={t('common.loadFailed')}
        hint={errorText(query.error)}>
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.link}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 40}});
