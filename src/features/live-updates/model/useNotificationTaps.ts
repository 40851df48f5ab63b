import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Routes} from '@/shared/navigation/routes';
import {useServices} from '@/shared/runtime/runtime';

/** Pass null until the navigator is ready: it ignores what it is told before then. */
export function useNotificationTaps(
  navigation: NavigationContainerRef<Routes> | null,
): void {
  const {notifications} = useServices();

  useEffect(() => {
    if (!navigation) {
      return;
    }
    return notifications.onOpen(topic => {
      navigation.navigate(
        topic === 'jobs' ? 'ActiveJobs' : 'Start',
        undefined,
        {pop: true},
      );
    });
  }, [notifications, navigation]);
}
