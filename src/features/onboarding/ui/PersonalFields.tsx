import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField, Text} from '@/shared/ui';
import type {DetailsControl} from '../model/useDetailsForm';
import {CountryField} from './CountryField';

export function PersonalFields({
  control,
}: {
  control: DetailsControl;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card section>
      <Text role="heading" variant="cardTitle">
        {t('onboarding.aboutYou')}
      </Text>
      <FormTextField
        control={control}
        name="profile.fullName"
        label={t('onboarding.fullName')}
        rule={t('onboarding.fullNameRule')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CountryField control={control} />
      <FormTextField
        control={control}
        name="profile.phone"
        label={t('onboarding.phone')}
        rule={t('onboarding.phoneRule')}
        autoComplete="tel"
        inputMode="tel"
      />
    </Card>
  );
}
