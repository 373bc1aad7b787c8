// Rows gathered on a rounded panel, under an optional heading. It belongs on a `surface`.
import type { ReactNode } from 'react';
import { View, type Role } from 'react-native';
import { makeStyles, radius, space } from '../../core/theme';
import { Text } from './Text';

interface Props {
  title?: string;
  footnote?: string;
  role?: Role;
  children: ReactNode;
}

export function ListGroup({ title, footnote, role, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="captionStrong"
          tone="muted"
          style={[styles.aside, styles.title]}
        >
          {title}
        </Text>
      )}
      <View style={styles.panel}>
        <View role={role} style={styles.rows}>
          {children}
        </View>
      </View>
      {footnote !== undefined && (
        <Text variant="small" tone="muted" style={styles.aside}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { gap: 6 },
  aside: { paddingHorizontal: space.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  panel: { borderRadius: radius.group, backgroundColor: colors.canvas, overflow: 'hidden' },
  // Every row draws the line above itself; this tucks the first one away.
  rows: { marginTop: -1 },
}));
