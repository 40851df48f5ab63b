import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/routes';
import {IconTile, LinkRow} from '@/shared/ui';
import {LifeBuoyIcon} from '@/shared/ui/icons';

export function SupportRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <LinkRow
      leading={<IconTile icon={LifeBuoyIcon} />}
      title={t('support.title')}
      caption={t('support.caption')}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
