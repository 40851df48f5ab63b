import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorBanner, Text} from '@/shared/ui';
import type {DetailsForm} from '../model/useDetailsForm';

interface Props {
  form: DetailsForm;
  label: string;
  disabledBecause?: string;
}

export function SubmitDetails({
  form,
  label,
  disabledBecause,
}: Props): ReactElement {
  const {t} = useTranslation();
  const hint =
    disabledBecause ?? (form.hasFaults && t('onboarding.checkFields'));
  return (
    <>
      <ErrorBanner error={form.error} />
      {hint ? (
        <Text variant="caption" centered>
          {hint}
        </Text>
      ) : null}
      <Button
        label={label}
        busy={form.saving}
        disabled={disabledBecause !== undefined}
        onPress={form.submit}
      />
    </>
  );
}
