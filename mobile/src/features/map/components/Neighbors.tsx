// An area among the eight around it. A fixed grid splits neighbours, so each is one tap away.
import { areaOf, cellNeighbor, type Area } from '@hereabouts/common';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../core/theme';
import { useOwnCell } from '../../area';
import { parentsOf } from '../grid/block';
import { useActivity } from '../hooks/useActivity';
import { ActivityNotice } from './ActivityNotice';
import { NeighborTile } from './NeighborTile';

const COMPASS = [
  ['nw', 'n', 'ne'],
  ['w', null, 'e'],
  ['sw', 's', 'se'],
] as const;

export function Neighbors({ area, onChoose }: { area: Area; onChoose: (area: Area) => void }) {
  const ownCell = useOwnCell();
  // There is no row beyond a pole.
  const rows = COMPASS.map((directions) =>
    directions.flatMap((direction) => {
      const geohash = direction ? cellNeighbor(area.geohash, direction) : area.geohash;
      return geohash ? [{ direction, geohash }] : [];
    }),
  ).filter((row) => row.length > 0);
  const parents = parentsOf(rows.flat().map(({ geohash }) => geohash));
  const { status, countOf, retry } = useActivity({ precision: area.precision, parents });

  return (
    <View style={styles.grid}>
      {rows.map((row, place) => (
        <View key={place} style={styles.row}>
          {row.map(({ direction, geohash }) => (
            <NeighborTile
              key={geohash}
              geohash={geohash}
              direction={direction}
              own={ownCell?.startsWith(geohash) ?? false}
              count={countOf(geohash)}
              loading={status === 'loading'}
              onPress={() => onChoose(areaOf(geohash))}
            />
          ))}
        </View>
      ))}
      {(status === 'offline' || status === 'failed') && (
        <View style={styles.notice}>
          <ActivityNotice status={status} onRetry={retry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  notice: { borderRadius: radius.card, overflow: 'hidden' },
});
