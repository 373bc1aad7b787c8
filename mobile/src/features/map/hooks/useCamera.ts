// The map's camera. It outlives the surface, which exists only while the map is on screen.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore } from 'zustand';
import type { Camera, MapSurfaceHandle, Size } from '../../../services/mapSurface';
import { useOpenArea, useRange } from '../../area';
import { cameraAfter, cameraOn, worldCamera, type Selection } from '../grid/cameras';

export function useCamera(size: Size) {
  const range = useRange();
  const open = useOpenArea()?.geohash ?? null;
  const surface = useRef<MapSurfaceHandle>(null);
  // It starts on the open area, which the server knows already, and not on the own cell.
  const [camera] = useState(() =>
    createStore<Camera>(() => (open ? cameraOn(open, size) : worldCamera(size))),
  );

  function flyTo(destination: Camera) {
    if (surface.current) surface.current.flyTo(destination);
    else camera.setState(destination);
  }

  const followed = useRef<Selection>({ open, range });
  const follow = useEffectEvent((after: Selection) => {
    const change = { before: followed.current, after, watched: surface.current !== null };
    const destination = cameraAfter(change, camera.getState(), size);
    if (destination !== camera.getState()) flyTo(destination);
    followed.current = after;
  });
  useEffect(() => follow({ open, range }), [open, range]);

  return { camera, surface, flyTo };
}
