import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {
  heights,
  radii,
  spacing,
  themedStyles,
  typography,
  useTheme,
} from '@/shared/theme';
import {ChevronDownIcon} from './icons';
import {Fill, Inline} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface FieldProps {
  label: string;
  error?: string;
}

/** A label above a control, and its error beneath. */
export function Field({
  label,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={useStyles().field}>
      <Text variant="label" color={colors.muted}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color={colors.tones.danger.text}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export type TextFieldProps = FieldProps &
  TextInputProps & {ref?: Ref<TextInput>; beside?: ReactNode};

export function TextField({
  label,
  error,
  beside,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error}>
      <Inline>
        <Fill>
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.muted}
            onFocus={() => setFocused(true)}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.box,
              styles.input,
              input.multiline && styles.multiline,
              focused && styles.focused,
              error ? styles.invalid : null,
            ]}
            {...input}
          />
        </Fill>
        {beside}
      </Inline>
    </Field>
  );
}

/** Looks like a text field, and opens a list to choose from. */
export function PickerField({
  label,
  error,
  value,
  onPress,
}: FieldProps & {value: string; onPress(): void}): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        label={`${label}, ${value}`}
        onPress={onPress}
        style={[styles.box, error ? styles.invalid : null]}>
        <Inline>
          <Fill>
            <Text>{value}</Text>
          </Fill>
          <ChevronDownIcon size={20} color={colors.icon} />
        </Inline>
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  field: {gap: 6},
  box: {
    minHeight: heights.touch + 4,
    padding: spacing.gap,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // No line height: on iOS it pushes a single line off centre.
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {minHeight: 140, maxHeight: 220, textAlignVertical: 'top'},
  focused: {borderColor: colors.icon},
  invalid: {borderColor: colors.link},
}));
