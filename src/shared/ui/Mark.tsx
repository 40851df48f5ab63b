import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

/** Waybill's mark: a W drawn as a route from a pickup to a drop. */
export function Mark({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d="M4.6 8.6 8 19l4-9 4 9 3.4-10.4" />
      <Circle cx={3.8} cy={6.2} r={2.3} />
      <Circle cx={20.2} cy={6.2} r={2.3} fill={color} />
    </Svg>
  );
}
