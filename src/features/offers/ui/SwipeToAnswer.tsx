import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {radii, useTheme} from '@/shared/theme';
import {Text} from '@/shared/ui';
import {CheckIcon, XIcon} from '@/shared/ui/icons';

const ANSWER_DISTANCE = 110;
// A drag that starts out more up or down than sideways is the list's.
const SIDEWAYS: [number, number] = [-14, 14];
const UP_OR_DOWN: [number, number] = [-10, 10];

interface Props extends PropsWithChildren {
  offerId: string;
  canAccept: boolean;
  canDecline: boolean;
  onAccept(): void;
  onDecline(): void;
  onTouch(touching: boolean): void;
}

/** What lies under the card. It turns solid once letting go will act. */
function Outcome({
  accepts,
  offset,
}: {
  accepts: boolean;
  offset: SharedValue<number>;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const OutcomeIcon = accepts ? CheckIcon : XIcon;
  const reveal = useAnimatedStyle(() => {
    const pulled = accepts ? offset.get() : -offset.get();
    return {
      opacity:
        pulled >= ANSWER_DISTANCE
          ? 1
          : Math.max(0, (0.6 * pulled) / ANSWER_DISTANCE),
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.outcome,
        !accepts && styles.atEnd,
        {backgroundColor: accepts ? colors.accept : colors.destructive},
        reveal,
      ]}>
      <View style={styles.label}>
        <OutcomeIcon size={28} color={colors.onFill} />
        <Text
          variant="button"
          color={colors.onFill}
          maxFontSizeMultiplier={1.2}>
          {t(accepts ? 'offers.accept' : 'offers.decline')}
        </Text>
      </View>
    </Animated.View>
  );
}

export function SwipeToAnswer({
  offerId,
  canAccept,
  canDecline,
  onAccept,
  onDecline,
  onTouch,
  children,
}: Props): ReactElement {
  const offset = useSharedValue(0);
  // The list recycles its rows, and the next offer must not inherit this one's offset.
  useEffect(() => offset.set(0), [offerId, offset]);

  const pan = usePanGesture({
    testID: `swipe-${offerId}`,
    activeOffsetX: SIDEWAYS,
    failOffsetY: UP_OR_DOWN,
    onBegin: () => {
      'worklet';
      scheduleOnRN(onTouch, true);
    },
    onUpdate: ({translationX}) => {
      'worklet';
      const allowed = translationX > 0 ? canAccept : canDecline;
      offset.set(allowed ? translationX : translationX / 8);
    },
    onDeactivate: ({translationX, canceled}) => {
      'worklet';
      if (!canceled && canAccept && translationX >= ANSWER_DISTANCE) {
        scheduleOnRN(onAccept);
      } else if (!canceled && canDecline && translationX <= -ANSWER_DISTANCE) {
        scheduleOnRN(onDecline);
      }
    },
    onFinalize: () => {
      'worklet';
      offset.set(withTiming(0));
      scheduleOnRN(onTouch, false);
    },
  });
  const followsFinger = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  return (
    <View>
      <Outcome accepts offset={offset} />
      <Outcome accepts={false} offset={offset} />
      <GestureDetector gesture={pan}>
        <Animated.View style={followsFinger}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {justifyContent: 'center', borderRadius: radii.card},
  atEnd: {alignItems: 'flex-end'},
  label: {width: ANSWER_DISTANCE, alignItems: 'center'},
});
