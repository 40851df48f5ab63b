import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {useAccount} from '@/shared/account/account';
import type {Routes} from '@/shared/navigation/routes';
import {
  detailsSchema,
  initialDetails,
  type Details,
  type TypedDetails,
} from './detailsSchema';
import {saveProfile, saveVehicle} from './saveDetails';

export type DetailsControl = Control<TypedDetails, unknown, Details>;

export interface DetailsForm {
  control: DetailsControl;
  edited: boolean;
  hasFaults: boolean;
  saving: boolean;
  saved: boolean;
  error: Error | null;
  submit(): void;
  /** Set while a change of vehicle type, which ends the approval, waits to be confirmed. */
  typeChange: {confirm(): void; cancel(): void} | null;
}

export function useDetailsForm(
  part: Routes['EditDetails']['part'],
): DetailsForm {
  const account = useAccount();
  const driver = useDriver();
  const [unconfirmed, setUnconfirmed] = useState<Details | null>(null);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: initialDetails(driver, account.services.locale.country()),
  });

  const saving = useMutation({
    onMutate: () => setUnconfirmed(null),
    mutationFn: async (details: Details) => {
      if (part !== 'vehicle') {
        await saveProfile(account, details);
      }
      if (part !== 'personal') {
        await saveVehicle(account, details);
      }
    },
  });

  function saveOrAsk(details: Details): void {
    if (
      driver?.status === 'approved' &&
      driver.vehicle?.type !== details.vehicle.type
    ) {
      setUnconfirmed(details);
    } else {
      saving.mutate(details);
    }
  }

  return {
    control,
    edited: formState.isDirty,
    hasFaults: Object.keys(formState.errors).length > 0,
    saving: saving.isPending,
    saved: saving.isSuccess,
    error: saving.error,
    submit: () => handleSubmit(saveOrAsk)(),
    typeChange: unconfirmed && {
      confirm: () => saving.mutate(unconfirmed),
      cancel: () => setUnconfirmed(null),
    },
  };
}
