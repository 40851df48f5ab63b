import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  dismissNotice,
  useTopNotice,
  type Notice,
} from '@/entities/notice/model/notices';
import {useAccount} from '@/shared/account/account';
import {
  radii,
  spacing,
  themedStyles,
  useTheme,
  type Tone,
} from '@/shared/theme';
import {Banner, Text, Touchable} from '@/shared/ui';
import {
  BatteryChargingIcon,
  BatteryLowIcon,
  CircleAlertIcon,
  PackageIcon,
  WifiOffIcon,
  type Icon,
} from '@/shared/ui/icons';
import {useQueueStatus} from '../model/useQueueStatus';
import {QueueSheet} from './QueueSheet';

const NOTICE_LOOKS: Partial<Record<Notice['kind'], {tone: Tone; icon: Icon}>> =
  {
    chargerTip: {tone: 'warning', icon: BatteryChargingIcon},
    batteryLow: {tone: 'danger', icon: BatteryLowIcon},
    returnParcel: {tone: 'warning', icon: PackageIcon},
  };

/** The offline strip and the newest notice, for under every screen's header. */
export function StatusStrips(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const account = useAccount();
  const {text, cutOff} = useQueueStatus();
  const notice = useTopNotice();
  const [listing, setListing] = useState(false);
  const StripIcon = cutOff ? WifiOffIcon : CircleAlertIcon;

  return (
    <View style={text || notice ? styles.strips : null}>
      {text ? (
        <Touchable
          label={text}
          aria-live="polite"
          onPress={() => setListing(true)}
          style={styles.offline}>
          <StripIcon size={18} color={colors.onFill} />
          <Text variant="label" color={colors.onFill}>
            {text}
          </Text>
        </Touchable>
      ) : null}
      {notice && (
        <Banner
          {...NOTICE_LOOKS[notice.kind]}
          text={t(`notices.${notice.kind}`, {reference: notice.reference})}
          onDismiss={() => dismissNotice(account, notice)}
        />
      )}
      {listing && <QueueSheet onClose={() => setListing(false)} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strips: {
    gap: spacing.tight,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
  },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.small,
    backgroundColor: colors.offlineStrip,
  },
}));
