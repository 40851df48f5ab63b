import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme, type Tone} from '@/shared/theme';
import {IconButton} from './IconButton';
import {CircleAlertIcon, XIcon, type Icon} from './icons';
import {Inline} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
}

export function Banner({
  text,
  tone = 'danger',
  icon: BannerIcon = CircleAlertIcon,
  action,
  onDismiss,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fill, text: color} = colors.tones[tone];

  return (
    <Inline
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        {backgroundColor: fill, borderColor: colors.border},
      ]}>
      <BannerIcon size={20} color={color} />
      <View style={[styles.message, action && styles.withAction]}>
        <Text
          role="alert"
          aria-live="polite"
          variant="label"
          color={color}
          maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress}>
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={1.5}
              style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={XIcon}
          label={t('common.dismiss')}
          color={color}
          onPress={onDismiss}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  dismissible: {paddingRight: 0},
  message: {flex: 1, paddingLeft: 4, paddingVertical: spacing.gap},
  withAction: {paddingBottom: 0},
  action: {textDecorationLine: 'underline'},
});
