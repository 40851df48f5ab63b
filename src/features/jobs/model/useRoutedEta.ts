import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {etaReplySchema, type StopKind} from '@waybill/contract';
import {useConfirmedOnline} from '@/entities/shift/model/shift';
import {useAccount} from '@/shared/account/account';
import {useDevice} from '@/shared/runtime/runtime';

const REFRESH_MS = 60_000;

/** Null whenever the server's figure cannot be kept current. */
export function useRoutedEta(jobId: string, stop: StopKind): number | null {
  const {api} = useAccount();
  const online = useConfirmedOnline();
  const connected = useDevice('connected');
  const foreground = useDevice('foreground');
  const enabled = useIsFocused() && foreground && online && connected;

  const {data, isError} = useQuery({
    queryKey: ['eta', jobId, stop],
    queryFn: () =>
      api(etaReplySchema, {url: `/orders/${jobId}/eta`, params: {stop}}),
    enabled,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return enabled && data && !isError ? data.etaSeconds : null;
}
