// The member's four codes, marking the one that the server is being told now.
import { enclosingCell, PRECISIONS, type Area, type Geohash } from '@hereabouts/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, Text } from '../../../components/ui';
import { makeStyles, radius, space } from '../../../core/theme';
import { useAreaWords } from '../../area';

export function NestedCodes({ ownCell, open }: { ownCell: Geohash | null; open: Area | null }) {
  const { t } = useTranslation();
  const { rangeName, rangeSize, cellSize } = useAreaWords();
  const styles = useStyles();

  const notes = [t(ownCell ? 'privacy.codes.nested' : 'privacy.codes.noFix')];
  if (open && !ownCell?.startsWith(open.geohash))
    notes.push(t('privacy.codes.visiting', { code: open.geohash }));

  return (
    <ListGroup title={t('privacy.codes.title')} footnote={notes.join(' ')} role="list">
      {PRECISIONS.map((range) => {
        const code = ownCell && enclosingCell(ownCell, range);
        return (
          <View key={range} accessible role="listitem" style={styles.row}>
            <View style={styles.range}>
              <Text>{rangeName(range)}</Text>
              <Text variant="small" tone="secondary">
                {code
                  ? t('privacy.codes.sizes', { nominal: rangeSize(range), here: cellSize(code) })
                  : rangeSize(range)}
              </Text>
            </View>
            {code && (
              <View style={styles.code}>
                <Text variant="bodyStrong" tone="accent" mono>
                  {code}
                </Text>
                {code === open?.geohash && (
                  <Text variant="captionStrong" tone="onAction" style={styles.shared}>
                    {t('privacy.codes.shared')}
                  </Text>
                )}
              </View>
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  range: { flex: 1 },
  code: { alignItems: 'flex-end' },
  shared: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.action,
  },
}));
