import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SignOutSheet} from '@/entities/driver/ui/SignOutSheet';
import {useTheme} from '@/shared/theme';
import {IconButton, Screen, Text} from '@/shared/ui';
import {LogOutIcon} from '@/shared/ui/icons';
import {useDetailsForm} from '../model/useDetailsForm';
import {PersonalFields} from './PersonalFields';
import {SubmitDetails} from './SubmitDetails';
import {VehicleFields} from './VehicleFields';

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const form = useDetailsForm('application');
  const [signingOut, setSigningOut] = useState(false);

  return (
    <Screen
      headerRight={
        <IconButton
          icon={LogOutIcon}
          label={t('profile.signOut')}
          color={colors.onFill}
          onPress={() => setSigningOut(true)}
        />
      }
      footer={<SubmitDetails form={form} label={t('onboarding.submit')} />}>
      <Text role="heading" variant="headline">
        {t('onboarding.title')}
      </Text>
      <Text variant="caption">{t('onboarding.intro')}</Text>
      <PersonalFields control={form.control} />
      <VehicleFields control={form.control} />
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}
