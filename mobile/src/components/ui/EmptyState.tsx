// Fills a space that has nothing to show, and says what to do next.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../../core/theme';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, body, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.space}>
      <View aria-hidden style={styles.halo}>
        <Icon size={38} strokeWidth={1.75} color={colors.accent} />
      </View>
      <Text role="heading" variant="barTitle" center>
        {title}
      </Text>
      {body !== undefined && (
        <Text variant="secondary" tone="secondary" center style={styles.body}>
          {body}
        </Text>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  space: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: space.xl },
  halo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
    borderRadius: radius.full,
    backgroundColor: colors.accentHalo,
  },
  body: { maxWidth: 280 },
  actions: { width: '100%', maxWidth: 360, gap: space.sm, marginTop: space.lg },
}));
