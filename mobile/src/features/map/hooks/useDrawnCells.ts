// The cells in view, with their activity and their marks.
import type { Geohash } from '@hereabouts/common';
import { useEffect, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Camera, DrawnCell, Size } from '../../../services/mapSurface';
import { useOpenArea, useOwnCell, useRange } from '../../area';
import { useFavorites } from '../../favorites';
import { blockInView, cellOnScreen, cellsOf, holds, parentsOf, ROOMY_CELL } from '../grid/block';
import { useActivity } from './useActivity';

// Whatever a flight or a fling passes over faster than this is not asked about.
const LINGER_MS = 120;

export function useDrawnCells(camera: StoreApi<Camera>, size: Size, onScreen: boolean) {
  const range = useRange();
  const ownCell = useOwnCell();
  const openArea = useOpenArea();
  const favorites = useFavorites().data?.filter(({ precision }) => precision === range) ?? [];

  // The camera changes with every frame, and these only when a row or a column comes or goes.
  const block = useStore(
    camera,
    useShallow((now) => blockInView(now, size, range)),
  );
  const roomy = useStore(camera, (now) => holds(cellOnScreen(block.length, now), ROOMY_CELL));

  const cells = cellsOf(block);
  const parents = parentsOf(cells.flat());
  const lingering = useLingering(parents.join());
  const { countOf, ...activity } = useActivity(
    { precision: range, parents },
    onScreen && lingering,
  );

  // From far out, a cell carries the marks of the areas inside it.
  const draw = (geohash: Geohash): DrawnCell => ({
    geohash,
    roomy,
    count: countOf(geohash),
    own: ownCell?.startsWith(geohash) ?? false,
    open: openArea?.geohash.startsWith(geohash) ?? false,
    favorite: favorites.some((favorite) => favorite.geohash.startsWith(geohash)),
  });

  return { block, rows: cells.map((row) => row.map(draw)), activity };
}

function useLingering(place: string): boolean {
  const [restedOn, setRestedOn] = useState(place);
  useEffect(() => {
    const timer = setTimeout(() => setRestedOn(place), LINGER_MS);
    return () => clearTimeout(timer);
  }, [place]);
  return restedOn === place;
}
