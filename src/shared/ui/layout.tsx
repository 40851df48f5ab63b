import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {radii, spacing, themedStyles} from '@/shared/theme';

export function Inline({style, ...props}: ViewProps): ReactElement {
  return <View style={[useStyles().inline, style]} {...props} />;
}

/** Takes the room that its siblings leave. */
export function Fill({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().fill}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** An order's card, or with `section` the rounder one that groups settings and totals. */
export function Card({
  section,
  style,
  ...props
}: ViewProps & {section?: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, section && styles.section, style]} {...props} />
  );
}

const useStyles = themedStyles(colors => ({
  inline: {flexDirection: 'row', alignItems: 'center', gap: spacing.tight},
  fill: {flex: 1},
  divider: {height: StyleSheet.hairlineWidth, backgroundColor: colors.border},
  card: {
    padding: spacing.gutter,
    gap: spacing.tight,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  section: {borderRadius: radii.section},
}));
