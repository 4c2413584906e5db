import "leaflet/dist/leaflet.css";
import { control, divIcon, GridLayer, latLngBounds, map as createMap, marker, type Map } from "leaflet";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";
import type { MapMarker, MapViewProps, Viewport } from "../../src/services/mapView";

/** The browser's map: the real markers on a plain grid, because map tiles need a network. */
export default function LeafletMap({ viewport, markers, onMoved }: MapViewProps) {
  const ground = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const reportMove = useEffectEvent(onMoved);

  useEffect(() => {
    if (!ground.current) return;
    const created = createMap(ground.current, {
      attributionControl: false,
      zoomControl: false,
      zoomSnap: 0,
      zoomAnimation: false,
      maxZoom: 20,
    });
    created.addLayer(new GridLayer({ tileSize: 96 })).addControl(control.scale({ imperial: false }));
    created.on("moveend", () => reportMove(viewportOf(created)));
    // A map on a hidden tab has no size, and keeps its view.
    const resizing = new ResizeObserver(([box]) => box?.contentRect.height && created.invalidateSize());
    resizing.observe(ground.current);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const { lat, lng, latSpan, lngSpan } = viewport;
    const bounds = latLngBounds([lat - latSpan / 2, lng - lngSpan / 2], [lat + latSpan / 2, lng + lngSpan / 2]);
    map?.fitBounds(bounds, { animate: false });
  }, [map, viewport]);

  return (
    <div ref={ground} className="map">
      {map && markers.map(({ key, ...pin }) => <Pin key={key} map={map} {...pin} />)}
    </div>
  );
}

function Pin({ map, lat, lng, label, pin, onPress }: Omit<MapMarker, "key"> & { map: Map }) {
  const [anchor] = useState(() => document.createElement("div"));

  useEffect(() => {
    const icon = divIcon({ html: anchor, className: "", iconSize: [0, 0] });
    const placed = marker([lat, lng], { icon, keyboard: false }).addTo(map);
    return () => void placed.remove();
  }, [map, anchor, lat, lng]);

  return createPortal(
    <button type="button" className="map-pin" aria-label={label} onClick={onPress}>
      {pin}
    </button>,
    anchor,
  );
}

function viewportOf(map: Map): Viewport {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter();
  return { lat, lng, latSpan: bounds.getNorth() - bounds.getSouth(), lngSpan: bounds.getEast() - bounds.getWest() };
}
