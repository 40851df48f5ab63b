import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {useServices} from '@/shared/runtime/runtime';
import type {PhotoResult, PhotoSource} from '@/shared/services';
import {radii, themedStyles} from '@/shared/theme';
import {Banner, Button, Field, Fill, Inline} from '@/shared/ui';
import {CameraIcon, CheckIcon, ImageIcon} from '@/shared/ui/icons';
import type {DetailsControl} from '../model/useDetailsForm';

export function LicenceField({
  control,
}: {
  control: DetailsControl;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {photoPicker, permissions} = useServices();
  const {field, fieldState} = useController({control, name: 'licence'});
  const [outcome, setOutcome] = useState<PhotoResult['outcome']>();
  const licence = field.value;

  async function pick(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pick(source);
    setOutcome(result.outcome);
    if (result.outcome === 'picked') {
      field.onChange(result.photo);
    }
  }

  return (
    <Field
      label={t('onboarding.licence')}
      error={fieldState.invalid ? t('errors.licence_required') : undefined}>
      {licence === 'onFile' && (
        <Banner
          tone="success"
          icon={CheckIcon}
          text={t('onboarding.licenceOnFile')}
        />
      )}
      {licence && licence !== 'onFile' && (
        <Image
          accessible
          aria-label={t('onboarding.licence')}
          source={{uri: licence.uri}}
          resizeMode="contain"
          style={styles.preview}
        />
      )}
      <Inline>
        <Fill>
          <Button
            compact
            variant="plain"
            icon={CameraIcon}
            label={t('onboarding.camera')}
            onPress={() => pick('camera')}
          />
        </Fill>
        <Fill>
          <Button
            compact
            variant="plain"
            icon={ImageIcon}
            label={t('onboarding.library')}
            onPress={() => pick('library')}
          />
        </Fill>
      </Inline>
      {outcome === 'denied' && (
        <Banner
          text={t('onboarding.photoDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      {outcome === 'tooLarge' && <Banner text={t('errors.too_large')} />}
      {outcome === 'failed' && <Banner text={t('errors.not_an_image')} />}
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  preview: {
    height: 180,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
}));
