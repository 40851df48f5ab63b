import {useMemo, useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  countryName,
  listCountries,
  searchCountries,
  type Country,
} from '@/shared/i18n/countries';
import {
  PickerField,
  Sheet,
  SheetList,
  Text,
  TextField,
  Touchable,
} from '@/shared/ui';
import {MapPinIcon} from '@/shared/ui/icons';
import type {DetailsControl} from '../model/useDetailsForm';

function CountryList({onChoose}: {onChoose(code: string): void}): ReactElement {
  const {t, i18n} = useTranslation();
  const [typed, setTyped] = useState('');
  const countries = useMemo(
    () => listCountries(i18n.language),
    [i18n.language],
  );

  return (
    <>
      <TextField
        label={t('onboarding.searchCountry')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <SheetList
        data={searchCountries(countries, typed)}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(country: Country) => country.code}
        renderItem={({item}: {item: Country}) => (
          <Touchable label={item.name} onPress={() => onChoose(item.code)}>
            <Text>{item.name}</Text>
          </Touchable>
        )}
        ListEmptyComponent={
          <Text variant="caption">{t('onboarding.noCountry')}</Text>
        }
      />
    </>
  );
}

export function CountryField({
  control,
}: {
  control: DetailsControl;
}): ReactElement {
  const {t, i18n} = useTranslation();
  const {field, fieldState} = useController({control, name: 'profile.country'});
  const [choosing, setChoosing] = useState(false);

  function choose(code: string): void {
    Keyboard.dismiss();
    field.onChange(code);
    setChoosing(false);
  }

  return (
    <>
      <PickerField
        label={t('onboarding.country')}
        value={countryName(field.value, i18n.language) ?? ''}
        error={fieldState.invalid ? t('onboarding.countryRule') : undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          tall
          icon={MapPinIcon}
          title={t('onboarding.country')}
          onClose={() => setChoosing(false)}>
          <CountryList onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
