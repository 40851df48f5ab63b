import {View} from 'react-native';

/** Draws nothing. A test reads what the map was asked to show from its props. */
export function FakeMapView(props) {
  return <View testID="map" {...props} />;
}
