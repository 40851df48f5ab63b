import {memo, type PropsWithChildren, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {G, Path} from 'react-native-svg';
import {useStore} from 'zustand';
import {radii, spacing, themedStyles, useTheme} from '@/shared/theme';
import {Text} from '@/shared/ui';
import type {Drawing} from '../model/drawing';

interface InkProps {
  drawing: Drawing;
}

function InkLayer({
  drawing,
  children,
}: PropsWithChildren<InkProps>): ReactElement {
  const {colors} = useTheme();
  const scale = useStore(drawing.store, state => state.scale);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G
        transform={`scale(${scale})`}
        fill="none"
        stroke={colors.ink}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

// Two layers, because a phone redraws a whole SVG when any part of it changes.
function DryInk({drawing}: InkProps): ReactElement {
  const pieces = useStore(drawing.store, state => state.pieces);
  return (
    <InkLayer drawing={drawing}>
      {pieces.map((piece, index) => (
        <Path key={index} d={piece} />
      ))}
    </InkLayer>
  );
}

function WetInk({drawing}: InkProps): ReactElement {
  const livePiece = useStore(drawing.store, state => state.livePiece);
  return (
    <InkLayer drawing={drawing}>
      {livePiece ? <Path d={livePiece} /> : null}
    </InkLayer>
  );
}

interface Props extends InkProps {
  /** The part that is exported. */
  paperRef: Ref<View>;
  reference: string;
}

export const SignatureCanvas = memo(function SignatureCanvas({
  drawing,
  paperRef,
  reference,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const pen = usePanGesture({
    testID: 'pen',
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: drawing.penDown,
    onUpdate: drawing.penMove,
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={pen}>
        <View
          ref={paperRef}
          // Android flattens a view that it thinks nobody needs, and then cannot capture it.
          collapsable={false}
          accessible
          role="img"
          aria-label={t('signature.canvas')}
          onLayout={event => drawing.resize(event.nativeEvent.layout)}
          style={styles.paper}>
          <DryInk drawing={drawing} />
          <WetInk drawing={drawing} />
        </View>
      </GestureDetector>
      <Text
        variant="caption"
        color={colors.paperText}
        centered
        maxFontSizeMultiplier={1.3}
        style={styles.prompt}>
        {t('signature.prompt', {reference})}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  frame: {
    flex: 1,
    minHeight: 96,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  paper: {flex: 1, minHeight: 96, backgroundColor: colors.paper},
  prompt: {
    flexShrink: 0,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.paperRule,
  },
}));
