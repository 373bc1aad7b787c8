// One favourite: its name, range and unread count, then its bell or the means to edit it.
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge, IconButton, IconTile, Text, Toggle, Touchable } from '../../../components/ui';
import { makeStyles, radius, ROOMY_WIDTH, space, useTheme } from '../../../core/theme';
import { InlineAreaName, useAreaWords } from '../../area';
import { useUnreadWords } from '../hooks/useUnreadWords';
import type { Starred } from '../store/edits';

interface Props {
  favorite: Starred;
  editing: boolean;
  /** It still opens, but cannot be changed. */
  offline: boolean;
  onOpen: () => void;
  onNotify: (notify: boolean) => void;
  onRename: () => void;
  onRemove: () => void;
}

export function FavoriteCard({
  favorite,
  editing,
  offline,
  onOpen,
  onNotify,
  onRename,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useCardStyles();
  const { areaName, rangeName, rangeSize } = useAreaWords();
  const withUnread = useUnreadWords();
  const { width, fontScale } = useWindowDimensions();
  const { geohash, precision, label, notify, unreadCount } = favorite;
  const name = label || areaName(favorite);
  const BellIcon = notify ? Bell : BellOff;

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={withUnread(
          `${name}, ${label ? areaName(favorite) : rangeSize(precision)}`,
          unreadCount,
        )}
        onPress={onOpen}
        onLongPress={offline ? undefined : onRename}
        style={styles.summary}
      >
        {width / fontScale >= ROOMY_WIDTH && <IconTile icon={Grid3x3} />}
        <View style={styles.words}>
          <Text variant="bodyStrong">{label || <InlineAreaName area={favorite} />}</Text>
          <Text variant="small" tone="muted">
            {label ? `${rangeName(precision)} · ` : rangeSize(precision)}
            {label && (
              <Text variant="captionStrong" tone="accent" mono>
                {geohash}
              </Text>
            )}
          </Text>
        </View>
        {!editing && <Badge count={unreadCount} />}
      </Touchable>

      {editing ? (
        <View style={styles.edits}>
          <IconButton
            icon={Pencil}
            size={20}
            label={t('favorites.renameOne', { name })}
            onPress={onRename}
          />
          <IconButton
            icon={Trash2}
            size={20}
            tone="danger"
            label={t('favorites.removeOne', { name })}
            onPress={onRemove}
          />
        </View>
      ) : (
        <View style={styles.bell}>
          <View aria-hidden>
            <BellIcon size={16} color={colors.muted} />
          </View>
          <Toggle
            label={t('favorites.notify', { name })}
            value={notify}
            disabled={offline}
            onChange={onNotify}
          />
        </View>
      )}
    </View>
  );
}

export const useCardStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    paddingRight: 10,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
  bell: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.md },
  edits: { flexDirection: 'row', paddingRight: space.xs },
}));
