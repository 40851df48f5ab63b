import NetInfo from '@react-native-community/netinfo';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createConnectivity('https://waybill.invalid');
const [settings] = NetInfo.configure.mock.lastCall;

test("checks our server, not Google's, six times an hour", () => {
  expect(settings).toMatchObject({
    reachabilityUrl: 'https://waybill.invalid/health',
    reachabilityLongTimeout: 600_000,
  });
});

test("does not take a captive portal's 200 for our server", async () => {
  expect(await settings.reachabilityTest(new Response('Free Wi-Fi'))).toBe(
    false,
  );
});

test.each([
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('reads %j as connected: %s', (state, connected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(connected);
});
