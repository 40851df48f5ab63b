import type {ReactElement} from 'react';
import {View} from 'react-native';
import {heights, radii, spacing, themedStyles, useTheme} from '@/shared/theme';
import type {Icon} from './icons';
import {Fill} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: {value: Value; label: string; icon?: Icon}[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A group of radio buttons. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({icon: OptionIcon, ...option}) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosenOption]}>
            <View style={[styles.dot, chosen && styles.chosenDot]} />
            <Fill>
              <Text>{option.label}</Text>
            </Fill>
            {OptionIcon && (
              <OptionIcon
                size={24}
                color={chosen ? colors.link : colors.icon}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: {gap: spacing.tight},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: heights.touch + 4,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosenOption: {borderColor: colors.link},
  dot: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.icon,
  },
  chosenDot: {borderWidth: 7, borderColor: colors.link},
}));
