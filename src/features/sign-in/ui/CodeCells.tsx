import {CODE_LENGTH, withLatinDigits} from '@waybill/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {heights, radii, themedStyles} from '@/shared/theme';
import {Inline, Text} from '@/shared/ui';

/** Six cells drawn under one input, so that paste and autofill work. */
export function CodeCells({
  code,
  onChange,
}: {
  code: string;
  onChange(code: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View>
      <Inline aria-hidden>
        {Array.from({length: CODE_LENGTH}, (_cell, index) => (
          <View
            key={index}
            style={[styles.cell, index === code.length && styles.nextCell]}>
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Inline>
      <TextInput
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={typed =>
          onChange(
            withLatinDigits(typed).replace(/\D/g, '').slice(0, CODE_LENGTH),
          )
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  cell: {
    flex: 1,
    height: heights.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  nextCell: {borderWidth: 2, borderColor: colors.link},
  // Not quite invisible, because iOS sends no touches to a view that is.
  input: {opacity: 0.02, color: 'transparent'},
}));
