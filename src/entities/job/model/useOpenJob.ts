import {CommonActions} from '@react-navigation/native';
import type {Job} from '@waybill/contract';
import {useEffect} from 'react';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useActiveJobs} from './activeJobs';

/** The active job that a screen is about. When it ends, however it ends, all of its screens close. */
export function useOpenJob(jobId: string): Job | undefined {
  const navigation = useAppNavigation();
  const job = useActiveJobs().find(({id}) => id === jobId);
  const ended = job === undefined;

  useEffect(() => {
    if (ended && navigation.isFocused()) {
      navigation.dispatch(state => {
        const routes = state.routes.filter(
          ({params}) =>
            !(params && 'jobId' in params && params.jobId === jobId),
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    }
  }, [ended, jobId, navigation]);

  return job;
}
