import {useEffect, useRef, useState} from 'react';

const DOUBLE_TAP_MS = 500;

/**
 * Makes a double tap act once. A job step shows at once, so the second tap
 * would otherwise land on the next step's button.
 */
export function useSinglePress(onPress: () => void): {
  press(): void;
  resting: boolean;
} {
  const [resting, setResting] = useState(false);
  // Two taps can arrive before the state has rendered.
  const pressed = useRef(false);

  useEffect(() => {
    if (!resting) {
      return;
    }
    const timer = setTimeout(() => {
      pressed.current = false;
      setResting(false);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  function press(): void {
    if (!pressed.current) {
      pressed.current = true;
      setResting(true);
      onPress();
    }
  }

  return {press, resting};
}
