// What a cell says on either surface: its code, its count and its marks.
import Eye from 'lucide-react-native/icons/eye';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { makeStyles, radius, space, useTheme } from '../../../core/theme';
import type { DrawnCell } from '../../../services/mapSurface';

const MARK_SIZE = 11;
const LONGEST_COUNT = 999;

// The text keeps its size, as a cell cannot grow with it. The area sheet has the same facts at any size.
export function CellLabel({ geohash, count, own, open, favorite, roomy }: DrawnCell) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const marked = own || open;
  const busy = count !== null && count > 0;
  const Mark = own ? LocateFixed : Eye;

  return (
    <View collapsable={false} style={styles.label}>
      <Text mono allowFontScaling={false} tone={busy ? 'default' : 'secondary'} style={styles.text}>
        {geohash}
      </Text>
      <View style={styles.facts}>
        {marked && !roomy && !favorite && <Mark size={MARK_SIZE} color={colors.text} />}
        {favorite && <Star size={MARK_SIZE} color={colors.accent} fill={colors.decoration} />}
        {busy && <MessageCircle size={10} strokeWidth={2.5} color={colors.text} />}
        {busy && (
          <Text allowFontScaling={false} style={[styles.text, styles.strong]}>
            {count > LONGEST_COUNT ? `${LONGEST_COUNT}+` : count}
          </Text>
        )}
      </View>
      {marked && roomy && (
        <Text
          allowFontScaling={false}
          style={[styles.text, styles.strong, styles.pill, own && styles.ownPill]}
        >
          {t(own ? 'map.own' : 'map.open')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  label: { alignItems: 'center' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  text: { fontSize: 11, lineHeight: 14 },
  strong: { fontWeight: '600' },
  pill: {
    marginTop: 1,
    paddingHorizontal: 6,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.action,
    color: colors.onAction,
  },
  ownPill: { backgroundColor: colors.ownCell, color: colors.onOwnCell },
}));
