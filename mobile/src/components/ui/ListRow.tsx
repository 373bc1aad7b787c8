// One row of a ListGroup: an action, a link to another screen, a choice or a plain fact.
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ICON_SIZE, makeStyles, space, useTheme } from '../../core/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: ReactNode;
  /** Cuts the label short, where it would otherwise wrap. */
  labelLines?: number;
  icon?: LucideIcon;
  detail?: string;
  value?: string;
  left?: ReactNode;
  right?: ReactNode;
  onPress?: () => void;
  /** Marks a row that leads somewhere, as opposed to one that acts at once. */
  chevron?: boolean;
  /** Makes the row one choice of a radio group. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
}

export function ListRow({
  label,
  labelLines,
  icon: Icon,
  detail,
  value,
  left,
  right,
  onPress,
  chevron,
  selected,
  danger,
  disabled,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  const content = (
    <>
      {left}
      {Icon && <Icon size={ICON_SIZE} color={danger ? colors.danger : colors.secondary} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text
            tone={danger ? 'danger' : 'default'}
            numberOfLines={labelLines}
            style={styles.shrink}
          >
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="secondary" tone="muted" style={styles.shrink}>
              {value}
            </Text>
          )}
        </View>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {right}
      {selected === true && <CircleCheck size={22} color={colors.accent} />}
      {selected === false && <Circle size={22} strokeWidth={1.25} color={colors.muted} />}
      {chevron && <ChevronRight size={18} color={colors.muted} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    outlineOffset: -2,
  },
  words: { flex: 1, gap: space.xxs, paddingVertical: 10 },
  // A value that does not fit beside its label drops below it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrink: { flexShrink: 1 },
}));
