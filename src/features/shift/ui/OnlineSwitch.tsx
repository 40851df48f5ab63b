import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDriver} from '@/entities/driver/model/driverQuery';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {radii, spacing, themedStyles, useTheme} from '@/shared/theme';
import {ConfirmSheet, Text, Touchable, useSinglePress} from '@/shared/ui';
import {MapPinIcon, PowerIcon} from '@/shared/ui/icons';
import {useOnlineSwitch} from '../model/useOnlineSwitch';

export function OnlineSwitch(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const approved = useDriver()?.status === 'approved';
  const jobs = useActiveJobs();
  const {online, question, ...actions} = useOnlineSwitch();
  const {press, resting} = useSinglePress(actions.toggle);

  return (
    <>
      <Touchable
        role="switch"
        label={t('shift.online')}
        aria-checked={online}
        disabled={!approved || resting}
        onPress={press}
        style={[styles.control, !approved && styles.disabled]}>
        <Text
          variant="strong"
          color={colors.onFill}
          maxFontSizeMultiplier={1.3}>
          {t(online ? 'shift.online' : 'shift.offline')}
        </Text>
        <View style={[styles.track, online && styles.onlineTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>

      {question === 'sharingLocation' && (
        <ConfirmSheet
          icon={MapPinIcon}
          tone="info"
          title={t('shift.sharingTitle')}
          consequence={t('shift.sharingWho')}
          confirm={{
            label: t('common.continue'),
            onPress: actions.askPermissions,
          }}
          onClose={actions.closeQuestion}>
          <Text variant="caption">{t('shift.sharingNext')}</Text>
        </ConfirmSheet>
      )}
      {question === 'offlineWithJobs' && (
        <ConfirmSheet
          icon={PowerIcon}
          tone="warning"
          title={t('shift.stillHolding', {count: jobs.length})}
          consequence={t('shift.offlineConsequence')}
          confirm={{label: t('shift.goOffline'), onPress: actions.goOffline}}
          onClose={actions.closeQuestion}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  control: {flexDirection: 'row', alignItems: 'center', gap: spacing.tight},
  disabled: {opacity: 0.6},
  track: {
    width: 52,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.headerInset,
  },
  onlineTrack: {alignItems: 'flex-end', backgroundColor: colors.accept},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
