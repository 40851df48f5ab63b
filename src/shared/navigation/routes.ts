import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {Job} from '@waybill/contract';

export type Routes = {
  /** Onboarding, Pending Approval or Home, by how far the driver has come. */
  Start: undefined;
  EditDetails: {part: 'personal' | 'vehicle' | 'application'};
  ActiveJobs: undefined;
  JobDetail: {jobId: string};
  PickupBatch: {pickupPointId: string};
  Signature: {jobId: string};
  History: undefined;
  HistoryDetail: {job: Job};
  Profile: undefined;
  Support: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
