// Says above a chat that the member has moved, or that their position is missing or rough.
import type { Area } from '@hereabouts/common';
import { View } from 'react-native';
import { Button, Fact } from '../../../components/ui';
import { makeStyles, space } from '../../../core/theme';
import { useAreaNotice } from '../hooks/useAreaNotice';

export function AreaNotices({ area }: { area: Area }) {
  const styles = useStyles();
  const notice = useAreaNotice(area);
  if (!notice) return null;

  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Fact icon={notice.icon} title={notice.title} body={notice.body} />
      <View style={styles.actions}>
        <Button size="small" variant="secondary" {...notice.action} />
        {notice.alternatives.map((alternative) => (
          <Button
            key={alternative.label}
            size="small"
            variant="ghost"
            style={styles.alternative}
            {...alternative}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  alternative: { paddingHorizontal: space.sm },
}));
