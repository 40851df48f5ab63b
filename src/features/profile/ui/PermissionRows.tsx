import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '@/shared/i18n/format';
import {useDevice, useServices} from '@/shared/runtime/runtime';
import {Chip, Divider, IconTile, LinkRow} from '@/shared/ui';
import {BellIcon, MapPinIcon, type Icon} from '@/shared/ui/icons';

const TONES = {on: 'success', limited: 'warning', off: 'danger'} as const;

interface Props {
  icon: Icon;
  title: string;
  caption: string;
  state: keyof typeof TONES;
}

function PermissionRow({icon, title, caption, state}: Props): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const label = t(`profile.permission.${state}`);
  return (
    <LinkRow
      leading={<IconTile icon={icon} />}
      title={title}
      caption={dotted(caption, state !== 'on' && t('common.openSettings'))}
      trailing={<Chip tone={TONES[state]} label={label} />}
      spokenState={label}
      onPress={permissions.openSettings}
    />
  );
}

export function PermissionRows(): ReactElement {
  const {t} = useTranslation();
  const {location, preciseLocation, notifications} = useDevice('grants');
  const whenGranted =
    location === 'always' && preciseLocation ? 'on' : 'limited';

  return (
    <>
      <PermissionRow
        icon={MapPinIcon}
        title={t('profile.location')}
        caption={dotted(
          t(`profile.locationGrant.${location}`),
          location !== 'none' && !preciseLocation && t('profile.approximate'),
        )}
        state={location === 'none' ? 'off' : whenGranted}
      />
      <Divider />
      <PermissionRow
        icon={BellIcon}
        title={t('profile.notifications')}
        caption={t(
          notifications
            ? 'profile.notificationsOn'
            : 'profile.notificationsOff',
        )}
        state={notifications ? 'on' : 'off'}
      />
    </>
  );
}
