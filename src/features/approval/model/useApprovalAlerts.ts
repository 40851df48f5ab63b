import {useState} from 'react';
import {useDevice, useRuntime} from '@/shared/runtime/runtime';

/** Asks for notifications. Null once they are on, or once the driver has said no. */
export function useApprovalAlerts(): (() => Promise<void>) | null {
  const {services, device} = useRuntime();
  const {notifications} = useDevice('grants');
  const [asked, setAsked] = useState(false);

  async function ask(): Promise<void> {
    device.setState({
      grants: await services.permissions.requestNotifications(),
    });
    setAsked(true);
  }

  return notifications || asked ? null : ask;
}
