// The outside of a row. A screen reader stops here once, and on nothing inside.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../../core/theme';

type Absent = false | null | undefined;

export interface Spoken {
  sentence: (string | Absent)[];
  /** The first is also the one for a double tap. */
  actions: ({ label: string; run: () => void } | Absent)[];
}

interface Props extends Spoken {
  lit?: boolean;
  onMenu?: () => void;
  children: ReactNode;
}

export function RowFrame({ sentence, actions, lit, onMenu, children }: Props) {
  const styles = useStyles();
  const offered = actions
    .filter((action) => !!action)
    .map((action, index) => ({ ...action, name: index === 0 ? 'activate' : `action${index}` }));

  // React Native's types know no right click or menu key, though a browser's view reports them.
  const contextMenu = {
    onContextMenu(event: { preventDefault: () => void }) {
      if (!onMenu) return;
      event.preventDefault();
      onMenu();
    },
  };

  return (
    <View
      accessible
      role="article"
      aria-label={sentence.filter(Boolean).join(', ')}
      accessibilityActions={offered.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        offered.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      onAccessibilityTap={offered[0]?.run}
      {...contextMenu}
    >
      <View importantForAccessibility="no-hide-descendants" style={[styles.row, lit && styles.lit]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingTop: space.xxs, paddingBottom: 9 },
  lit: { backgroundColor: colors.accentHalo },
}));
