// The states of a list from the server. Once loaded it stays, even if a refresh fails.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../core/theme';
import { FailedState, ListGroup, Skeleton } from './ui';

const SKELETON_WIDTHS = ['55%', '40%', '62%'] as const;

interface Props<Item> {
  query: { data: Item[] | undefined; error: Error | null; refetch: () => unknown };
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function LoadedList<Item>({
  query: { data, error, refetch },
  empty,
  children,
}: Props<Item>) {
  const { t } = useTranslation();
  if (data) return data.length > 0 ? children(data) : empty;
  if (error) return <FailedState error={error} onRetry={refetch} />;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListGroup>
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={40} height={40} radius={radius.full} />
            <View style={styles.lines}>
              <Skeleton width={width} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  lines: { flex: 1, justifyContent: 'center', gap: space.sm },
});
