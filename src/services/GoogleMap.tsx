import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from "react-native-maps";
import type { MapMarker, MapViewProps, Viewport } from "./mapView";

/** A pin is a picture of its view. This long lets the icon font arrive; redrawing for ever drops frames. */
const PIN_SETTLES_MS = 600;
const CENTRED = { x: 0.5, y: 0.5 };

export default function GoogleMap({ viewport, markers, onMoved }: MapViewProps) {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    // A map ignores a move until it is ready.
    if (isReady) map.current?.animateToRegion(toRegion(viewport));
  }, [isReady, viewport]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={toRegion(viewport)}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onMoved(toViewport(region))}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle="light"
    >
      {markers.map(({ key, ...marker }) => (
        <Pin key={key} {...marker} />
      ))}
    </MapView>
  );
}

function Pin({ lat, lng, label, pin, onPress }: Omit<MapMarker, "key">) {
  const [isSettled, setSettled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), PIN_SETTLES_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTRED}
      accessibilityLabel={label}
      tracksViewChanges={!isSettled}
      onPress={() => onPress()}
    >
      {pin}
    </Marker>
  );
}

function toRegion({ lat, lng, latSpan, lngSpan }: Viewport): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function toViewport({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Viewport {
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta };
}

const styles = StyleSheet.create({ map: { flex: 1 } });
