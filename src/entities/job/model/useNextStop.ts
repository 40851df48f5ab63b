import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {positionSlice} from '@/entities/position/model/position';
import {useAccount, useSlice} from '@/shared/account/account';
import {useActiveJobs} from './activeJobs';
import {planRoute, possibleStops, type Stop} from './route';

export function useNextStop(): Stop | undefined {
  const position = useAccount().storeOf(positionSlice);
  const jobs = useActiveJobs();
  const located = useSlice(positionSlice, ({fix}) => fix !== null);
  const focused = useIsFocused();

  return useMemo(() => {
    const {fix} = position.getState();
    return (fix ? planRoute(fix, jobs) : possibleStops(jobs))[0];
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Planned again on opening the screen and on the first fix, but not on every fix, or the suggestion would flicker.
  }, [position, jobs, located, focused]);
}
