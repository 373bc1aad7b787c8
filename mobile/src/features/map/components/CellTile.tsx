// One cell of the blank grid.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles, useTheme } from '../../../core/theme';
import type { DrawnCell } from '../../../services/mapSurface';
import { outlineOf, shadeOf } from '../grid/paint';
import { useCountWords } from '../hooks/useCountWords';
import { CellLabel } from './CellLabel';

export const CellTile = memo(function CellTile(cell: DrawnCell) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const countWords = useCountWords();
  const outline = outlineOf(cell, colors);
  const facts = [
    cell.geohash,
    countWords(cell.count),
    cell.own ? t('map.own') : cell.open && t('map.open'),
    cell.favorite && t('map.favorite'),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={facts.filter(Boolean).join(', ')}
      style={[styles.tile, { backgroundColor: shadeOf(cell.count, colors) }]}
    >
      {outline && <View style={[styles.outline, { borderColor: outline }]} />}
      <CellLabel {...cell} />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.borderStrong,
  },
  outline: {
    position: 'absolute',
    top: -1,
    left: -1,
    right: 0,
    bottom: 0,
    borderWidth: 3,
    borderRadius: 3,
  },
}));
