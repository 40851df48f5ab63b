import {StackActions} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import type {ScreenProps} from '@/shared/navigation/routes';
import {ConfirmSheet, LeaveGuard, Screen} from '@/shared/ui';
import {TriangleAlertIcon} from '@/shared/ui/icons';
import {useDetailsForm} from '../model/useDetailsForm';
import {PersonalFields} from './PersonalFields';
import {SubmitDetails} from './SubmitDetails';
import {VehicleFields} from './VehicleFields';

function useWhyVehicleIsLocked(): string | undefined {
  const {t} = useTranslation();
  const driver = useDriver();
  const jobs = useActiveJobs();
  if (driver?.status === 'suspended') {
    return t('errors.suspended');
  }
  return jobs.length > 0 ? t('errors.has_active_jobs') : undefined;
}

export function EditDetailsScreen({
  route,
  navigation,
}: ScreenProps<'EditDetails'>): ReactElement {
  const {t} = useTranslation();
  const {part} = route.params;
  const form = useDetailsForm(part);
  const vehicleLock = useWhyVehicleIsLocked();
  const awaitsApproval = useDriver()?.status === 'pending';

  // In an effect, so that the leave guard has stood down first.
  useEffect(() => {
    if (form.saved) {
      navigation.dispatch(
        awaitsApproval ? StackActions.popToTop() : StackActions.pop(),
      );
    }
  }, [form.saved, awaitsApproval, navigation]);

  return (
    <Screen
      title={t(`onboarding.edit.${part}`)}
      footer={
        <SubmitDetails
          form={form}
          label={t(
            part === 'application' ? 'onboarding.submit' : 'common.save',
          )}
          disabledBecause={part === 'personal' ? undefined : vehicleLock}
        />
      }>
      {part !== 'vehicle' && <PersonalFields control={form.control} />}
      {part !== 'personal' && <VehicleFields control={form.control} />}
      {form.typeChange && (
        <ConfirmSheet
          icon={TriangleAlertIcon}
          tone="warning"
          title={t('onboarding.typeChangeTitle')}
          consequence={t('onboarding.typeChangeConsequence')}
          confirm={{
            label: t('onboarding.typeChangeConfirm'),
            onPress: form.typeChange.confirm,
          }}
          onClose={form.typeChange.cancel}
        />
      )}
      <LeaveGuard unsaved={form.edited && !form.saved} />
    </Screen>
  );
}
