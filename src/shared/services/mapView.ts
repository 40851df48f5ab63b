import type {Point, StopKind} from '@waybill/contract';
import type {ComponentType} from 'react';

export interface MapMarker extends Point {
  id: string;
  kind: StopKind;
}

export interface MapViewProps {
  driver: Point | null;
  markers: MapMarker[];
  dark: boolean;
  /** The map cannot be shown, for instance without a key. */
  onUnavailable(): void;
}

/** Fills its parent, and keeps the driver and the markers in view. */
export type MapView = ComponentType<MapViewProps>;
