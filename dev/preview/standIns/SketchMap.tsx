import type {Point} from '@waybill/contract';
import type {ReactElement} from 'react';
import type {MapViewProps} from '@/shared/services';

const LIGHT = {land: '#E5EAE0', road: '#FFFFFF', river: '#C3DAF0'};
const DARK = {land: '#131C22', road: '#29343E', river: '#112B40'};

/** How far along the range of `all` a value lies, from 0 to 1. */
function share(value: number, all: number[]): number {
  const span = Math.max(...all) - Math.min(...all);
  return span < 1e-4 ? 0.5 : (value - Math.min(...all)) / span;
}

/** Made-up streets under the phone's real markers. */
export function SketchMap({driver, markers, dark}: MapViewProps): ReactElement {
  const {land, road, river} = dark ? DARK : LIGHT;
  const pins = driver
    ? [...markers, {...driver, id: 'driver', kind: 'driver'}]
    : markers;
  const place = ({lat, lng}: Point) => ({
    left: `calc(${
      20 +
      60 *
        share(
          lng,
          pins.map(pin => pin.lng),
        )
    }% - 16px)`,
    top: `calc(${
      78 -
      56 *
        share(
          lat,
          pins.map(pin => pin.lat),
        )
    }% - 16px)`,
  });

  return (
    <div style={{position: 'absolute', inset: 0, background: land}}>
      <svg
        width="100%"
        height="100%"
        viewBox="0 0 390 170"
        preserveAspectRatio="none"
        fill="none">
        <path
          d="M-10 140C90 100 150 190 260 145S360 110 400 115"
          stroke={river}
          strokeWidth={22}
        />
        <path
          d="M0 48l390-20M0 110l390-30M68 0l26 170M182 0l14 170M300 0l10 170"
          stroke={road}
          strokeWidth={6}
        />
      </svg>
      {pins.map(pin => (
        <img
          key={pin.id}
          src={`/markers/${pin.kind}@3x.png`}
          alt=""
          width={32}
          style={{position: 'absolute', ...place(pin)}}
        />
      ))}
    </div>
  );
}
