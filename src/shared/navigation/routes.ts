import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type Routes = {
  SignIn: undefined;
  Onboarding: undefined;
  PendingApproval: undefined;
  EditDetails: {part: 'personal' | 'vehicle' | 'application'};
  Home: undefined;
  ActiveJobs: undefined;
  JobDetail: {jobId: string};
  PickupBatch: {pickupPointId: string};
  Signature: {jobId: string};
  History: undefined;
  HistoryDetail: {jobId: string};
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
