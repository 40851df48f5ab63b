import {useEffect} from 'react';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useServices} from '@/shared/runtime/runtime';

export function useNotificationTaps(): void {
  const {notifications} = useServices();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      notifications.onOpen(topic => {
        navigation.navigate(
          topic === 'jobs' ? 'ActiveJobs' : 'Start',
          undefined,
          {pop: true},
        );
      }),
    [notifications, navigation],
  );
}
