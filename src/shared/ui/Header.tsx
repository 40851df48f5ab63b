import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '@/shared/navigation/routes';
import {heights, spacing, themedStyles, useTheme} from '@/shared/theme';
import {IconButton} from './IconButton';
import {ArrowLeftIcon} from './icons';
import {Fill, Inline} from './layout';
import {Mark} from './Mark';
import {Text} from './Text';

export interface HeaderProps {
  /** With a title comes the back button. Without one, the header shows Waybill's name. */
  title?: string;
  headerRight?: ReactNode;
}

export function Header({title, headerRight}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <StatusBar barStyle="light-content" />
      <Inline style={[styles.bar, title ? styles.withBack : null]}>
        {title ? (
          <IconButton
            icon={ArrowLeftIcon}
            label={t('common.goBack')}
            color={colors.onFill}
            onPress={navigation.goBack}
          />
        ) : (
          <Mark size={26} color={colors.onFill} />
        )}
        <Fill>
          <Text
            role="heading"
            variant={title ? 'cardTitle' : 'sheetTitle'}
            color={colors.onFill}
            maxFontSizeMultiplier={1.3}>
            {title ?? t('common.appName')}
          </Text>
        </Fill>
        {headerRight}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {backgroundColor: colors.header},
  bar: {minHeight: heights.mainButton, paddingHorizontal: spacing.gutter},
  withBack: {paddingLeft: 4, gap: 4},
}));
