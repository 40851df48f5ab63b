import {PortalProvider} from '@gorhom/portal';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {HistoryDetailScreen} from '@/features/history/ui/HistoryDetailScreen';
import {HistoryScreen} from '@/features/history/ui/HistoryScreen';
import {ActiveJobsScreen} from '@/features/jobs/ui/ActiveJobsScreen';
import {JobDetailScreen} from '@/features/jobs/ui/JobDetailScreen';
import {PickupBatchScreen} from '@/features/jobs/ui/PickupBatchScreen';
import {useNotificationTaps} from '@/features/live-updates/model/useNotificationTaps';
import {EditDetailsScreen} from '@/features/onboarding/ui/EditDetailsScreen';
import {ProfileScreen} from '@/features/profile/ui/ProfileScreen';
import {SignatureScreen} from '@/features/signature/ui/SignatureScreen';
import {SupportScreen} from '@/features/support/ui/SupportScreen';
import {StatusStrips} from '@/features/sync-status/ui/StatusStrips';
import type {Routes} from '@/shared/navigation/routes';
import {useTheme} from '@/shared/theme';
import {UnderHeader} from '@/shared/ui';
import {StartScreen} from '../screens/StartScreen';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  const {dark} = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  useNotificationTaps(ready ? navigation : null);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={dark ? DarkTheme : DefaultTheme}>
      <PortalProvider>
        <UnderHeader value={<StatusStrips />}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Start" component={StartScreen} />
            <Stack.Screen name="ActiveJobs" component={ActiveJobsScreen} />
            <Stack.Screen name="JobDetail" component={JobDetailScreen} />
            <Stack.Screen name="PickupBatch" component={PickupBatchScreen} />
            {/* A stroke from the left edge must not swipe the screen away. */}
            <Stack.Screen
              name="Signature"
              component={SignatureScreen}
              options={{gestureEnabled: false}}
            />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen
              name="HistoryDetail"
              component={HistoryDetailScreen}
            />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="EditDetails" component={EditDetailsScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
          </Stack.Navigator>
        </UnderHeader>
      </PortalProvider>
    </NavigationContainer>
  );
}
