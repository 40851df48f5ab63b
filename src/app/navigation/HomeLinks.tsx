import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useActiveJobs} from '@/entities/job/model/activeJobs';
import {useAppNavigation} from '@/shared/navigation/routes';
import {heights, radii, spacing, themedStyles, useTheme} from '@/shared/theme';
import {Text, Touchable} from '@/shared/ui';
import {ReceiptTextIcon, TruckIcon, UserIcon} from '@/shared/ui/icons';

/** The floating pill that leads from Home to the other screens. */
export function HomeLinks({bottom}: {bottom: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const links = [
    {
      screen: 'ActiveJobs',
      label: t('jobs.link'),
      LinkIcon: TruckIcon,
      count: useActiveJobs().length,
    },
    {
      screen: 'History',
      label: t('history.title'),
      LinkIcon: ReceiptTextIcon,
      count: 0,
    },
    {
      screen: 'Profile',
      label: t('profile.title'),
      LinkIcon: UserIcon,
      count: 0,
    },
  ] as const;

  return (
    <View style={[styles.pill, {bottom}]}>
      {links.map(({screen, label, LinkIcon, count}) => (
        <Touchable
          key={screen}
          label={count > 0 ? `${label}, ${count}` : label}
          onPress={() => navigation.navigate(screen)}
          style={styles.link}>
          {count > 0 ? (
            <View style={styles.badge}>
              <Text
                variant="label"
                color={colors.onFill}
                centered
                maxFontSizeMultiplier={1.2}>
                {count}
              </Text>
            </View>
          ) : (
            <LinkIcon size={18} color={colors.onFill} />
          )}
          <Text
            variant="label"
            color={colors.onFill}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    height: heights.mainButton,
    flexDirection: 'row',
    paddingHorizontal: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: colors.floating,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  badge: {
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.main,
  },
}));
