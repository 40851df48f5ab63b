import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/routes';
import {ConfirmSheet} from './ConfirmSheet';
import {TriangleAlertIcon} from './icons';

/** Asks before the screen is left with work that has not been saved. */
export function LeaveGuard({unsaved}: {unsaved: boolean}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        icon={TriangleAlertIcon}
        tone="warning"
        title={t('common.leaveTitle')}
        consequence={t('common.leaveConsequence')}
        confirm={{
          label: t('common.leave'),
          variant: 'destructive',
          onPress: () => navigation.dispatch(leaving),
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
