import type {Point, StopKind} from '@waybill/contract';
import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Marker,
  Yamap,
  YamapInstance,
  type Point as MapPoint,
  type YamapRef,
} from 'react-native-yamap-plus';
import type {MapMarker, MapView, MapViewProps} from '@/shared/services';
import driverImage from './driver.png';
import dropImage from './drop.png';
import pickupImage from './pickup.png';

const STOP_IMAGES = {pickup: pickupImage, drop: dropImage};
const MARKERS_PER_KIND = 25;
// Where unused markers wait. Not 0, 0, which iOS takes for no point at all.
const NOWHERE: Point = {lat: 1, lng: 1};
const FRAME_SECONDS = 0.3;

function onMap({lat, lng}: Point): MapPoint {
  return {lat, lon: lng};
}

/** A fixed set that is shown and hidden, because the library mishandles markers that come and go. */
const StopMarkers = memo(function StopMarkers({
  kind,
  markers,
}: {
  kind: StopKind;
  markers: MapMarker[];
}): ReactElement[] {
  const stops = markers.filter(marker => marker.kind === kind);
  return Array.from({length: MARKERS_PER_KIND}, (_slot, index) => (
    <Marker
      key={index}
      point={onMap(stops[index] ?? NOWHERE)}
      visible={index < stops.length}
      source={STOP_IMAGES[kind]}
      scale={1}
    />
  ));
});

function FramedMap({driver, markers, dark}: MapViewProps): ReactElement {
  const map = useRef<YamapRef>(null);
  // Not `onMapLoaded`, which waits for tiles and so never comes without a network.
  const [laidOut, setLaidOut] = useState(false);

  useEffect(() => {
    const points = driver ? [driver, ...markers] : markers;
    if (laidOut && points.length > 0) {
      map.current?.fitMarkers(points.map(onMap), FRAME_SECONDS);
    }
  }, [laidOut, driver, markers]);

  return (
    <Yamap
      ref={map}
      nightMode={dark}
      showUserPosition={false}
      onLayout={() => setLaidOut(true)}
      style={StyleSheet.absoluteFill}>
      <StopMarkers kind="pickup" markers={markers} />
      <StopMarkers kind="drop" markers={markers} />
      <Marker
        point={onMap(driver ?? NOWHERE)}
        visible={driver !== null}
        source={driverImage}
        scale={1}
        zIndex={2}
      />
    </Yamap>
  );
}

export function createYandexMap(key: string | undefined): MapView {
  // MapKit takes its key once, and on Android crashes if a map is mounted without one.
  const started = key
    ? YamapInstance.init(key).then(
        () => true,
        () => false,
      )
    : Promise.resolve(false);

  return function YandexMap(props) {
    const {onUnavailable} = props;
    const [ready, setReady] = useState(false);
    useEffect(() => {
      started.then(ok => (ok ? setReady(true) : onUnavailable()));
    }, [onUnavailable]);
    return ready ? <FramedMap {...props} /> : null;
  };
}
