import type {Driver} from '@waybill/contract';
import {formatIncompletePhoneNumber} from 'libphonenumber-js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {VehicleRow} from '@/entities/driver/ui/VehicleRow';
import {countryName} from '@/shared/i18n/countries';
import {dotted} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {radii, themedStyles, useTheme} from '@/shared/theme';
import {Card, Divider, LinkRow, Text} from '@/shared/ui';

function initialsOf(fullName: string): string {
  return fullName
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function DetailsCard({driver}: {driver: Driver}): ReactElement {
  const {i18n} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Card section>
      <LinkRow
        leading={
          <View style={styles.avatar}>
            <Text
              variant="sheetTitle"
              color={colors.onFill}
              maxFontSizeMultiplier={1}>
              {initialsOf(driver.fullName)}
            </Text>
          </View>
        }
        title={driver.fullName}
        caption={dotted(
          formatIncompletePhoneNumber(driver.phone),
          countryName(driver.country, i18n.language),
        )}
        onPress={() =>
          navigation.navigate('EditDetails', {
            part: driver.vehicle ? 'personal' : 'application',
          })
        }
      />
      {driver.vehicle && (
        <>
          <Divider />
          <VehicleRow
            vehicle={driver.vehicle}
            onPress={() =>
              navigation.navigate('EditDetails', {part: 'vehicle'})
            }
          />
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.main,
  },
}));
