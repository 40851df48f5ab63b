import type {StopKind} from '@waybill/contract';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '@/shared/theme';
import {Row} from '@/shared/ui';
import {FlagIcon, PackageIcon} from '@/shared/ui/icons';

export function StopRow({
  kind,
  ...row
}: {kind: StopKind} & ComponentProps<typeof Row>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const StopIcon = kind === 'pickup' ? PackageIcon : FlagIcon;
  return (
    <Row
      {...row}
      leading={
        <View accessible role="img" aria-label={t(`stops.${kind}`)}>
          <StopIcon size={20} color={colors.icon} />
        </View>
      }
    />
  );
}
