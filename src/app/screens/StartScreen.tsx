import type {ReactElement} from 'react';
import {useDriverQuery} from '@/entities/driver/model/driverQuery';
import {PendingApprovalScreen} from '@/features/approval/ui/PendingApprovalScreen';
import {OnboardingScreen} from '@/features/onboarding/ui/OnboardingScreen';
import {NoDataYet, Screen} from '@/shared/ui';
import {HomeScreen} from './HomeScreen';

/** The bottom of the stack. It follows the driver's status, so a decision moves the app on by itself. */
export function StartScreen(): ReactElement {
  const query = useDriverQuery();
  const driver = query.data;

  if (driver === undefined) {
    return (
      <Screen>
        <NoDataYet query={query} />
      </Screen>
    );
  }
  if (driver === null || (driver.status === 'pending' && !driver.vehicle)) {
    return <OnboardingScreen />;
  }
  if (driver.status === 'pending' || driver.status === 'rejected') {
    return <PendingApprovalScreen driver={driver} />;
  }
  return <HomeScreen />;
}
