import {loadServerClock} from '@/shared/api/serverClock';
import {watchDevice} from '@/shared/runtime/device';
import type {Runtime} from '@/shared/runtime/runtime';
import {loadSessions} from '@/shared/runtime/sessions';
import type {Services} from '@/shared/services';

export async function launch(
  services: Services,
): Promise<Runtime & {close(): void}> {
  const [clock, sessions] = await Promise.all([
    loadServerClock(services),
    loadSessions(services),
  ]);
  const {device, stop} = await watchDevice(services);
  return {services, clock, sessions, device, close: stop};
}
