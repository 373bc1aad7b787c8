// Tells a reader at the top that more is coming, or lets them ask for it. It floats, because the
// list holds its place by its first visible row: a header would give way to one not yet measured.
import type { MutationStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui';
import { makeStyles, space } from '../../../core/theme';

const LABELS = {
  idle: 'chat.older.load',
  success: 'chat.older.load',
  pending: 'common.loading',
  error: 'chat.older.failed',
} as const;

export function EarlierMessages({
  status,
  onLoad,
}: {
  status: MutationStatus;
  onLoad: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.dock}>
      <Button
        size="small"
        variant="secondary"
        label={t(LABELS[status])}
        busy={status === 'pending'}
        onPress={() => onLoad()}
        style={styles.pill}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    top: space.sm,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: { maxWidth: '100%', opacity: 1, boxShadow: `0 2px 10px ${colors.shadow}` },
}));
