import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePullToRefresh} from '@/shared/api/usePullToRefresh';
import {spacing} from '@/shared/theme';
import {Button, EmptyState, NoDataYet, Screen} from '@/shared/ui';
import {ReceiptTextIcon} from '@/shared/ui/icons';
import {useHistory, type History} from '../model/useHistory';
import {HistoryRow} from './HistoryRow';
import {TotalsCard} from './TotalsCard';

function ListEnd({entries, query, loadMore}: History): ReactElement | null {
  const {t} = useTranslation();
  if (!query.isSuccess || query.isPaused) {
    return <NoDataYet query={query} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={ReceiptTextIcon}
        title={t('history.none')}
        hint={t('history.noneHint')}
      />
    );
  }
  return query.hasNextPage ? (
    <Button
      variant="link"
      label={t('history.older')}
      busy={query.isFetching}
      onPress={loadMore}
    />
  ) : null;
}

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const history = useHistory();
  const pull = usePullToRefresh(history.refresh);

  return (
    <Screen fixed title={t('history.title')}>
      <FlashList
        {...pull}
        data={history.entries}
        keyExtractor={entry => entry.job.id}
        renderItem={({item}) => <HistoryRow {...item} />}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{
          padding: spacing.gutter,
          paddingBottom: insets.bottom + spacing.gutter,
        }}
        ListHeaderComponent={TotalsCard}
        ListFooterComponent={<ListEnd {...history} />}
        onEndReached={history.loadMore}
      />
    </Screen>
  );
}
