// A drawing: the phone knows a point in a cell, and everyone else only the cell.
import type { Geohash } from '@hereabouts/common';
import { LinearGradient } from 'expo-linear-gradient';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { ICON_SIZE, makeStyles, radius, space, useTheme } from '../../../core/theme';
import { useAreaWords } from '../../area';

const CELL_HEIGHT = 92;

export function WhatLeaves({ cell }: { cell: Geohash | null }) {
  const { t } = useTranslation();
  const { cellSize } = useAreaWords();
  const { colors } = useTheme();
  const styles = useStyles();

  const side = (picture: ReactNode, title: string, detail: string) => (
    <View accessible style={styles.side}>
      {picture}
      <Text variant="smallStrong" center>
        {title}
      </Text>
      <Text variant="small" tone="secondary" center>
        {detail}
      </Text>
    </View>
  );

  return (
    <View style={styles.drawing}>
      {side(
        // The pin is a picture: no screen is ever told the real position.
        <View aria-hidden style={[styles.cell, styles.onPhone]}>
          <MapPin size={28} color={colors.ownCell} />
        </View>,
        t('privacy.drawing.stays'),
        t('privacy.drawing.position'),
      )}
      <View aria-hidden style={styles.arrow}>
        <ArrowRight size={ICON_SIZE} color={colors.muted} />
      </View>
      {side(
        <LinearGradient colors={colors.ownBubble} start={[0, 0]} end={[1, 1]} style={styles.cell}>
          <Text variant="bodyStrong" tone="onAction" mono>
            {cell ?? t('area.exampleCode')}
          </Text>
          {cell && (
            <Text variant="caption" tone="onAction" center>
              {cellSize(cell)}
            </Text>
          )}
        </LinearGradient>,
        t('privacy.drawing.leaves'),
        t('privacy.drawing.code'),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  drawing: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.group,
    backgroundColor: colors.canvas,
  },
  side: { flex: 1 },
  cell: {
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.card,
  },
  onPhone: {
    paddingRight: space.xxl,
    paddingTop: space.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.ownCell,
    backgroundColor: colors.surface,
  },
  arrow: { height: CELL_HEIGHT, justifyContent: 'center' },
}));
