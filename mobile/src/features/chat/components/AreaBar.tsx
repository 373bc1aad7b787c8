// The top of the chat: which area this is, who is here, its weather and star, and the ranges.
import type { Area } from '@hereabouts/common';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import {
  CAPPED_SCALE,
  makeStyles,
  radius,
  ROOMY_WIDTH,
  space,
  TOUCH_TARGET,
  useTheme,
} from '../../../core/theme';
import { useFormat } from '../../../i18n';
import { AreaTitle, RangeChips, useOwnCell } from '../../area';
import { FavoriteStar } from '../../favorites';
import { AreaSheet } from '../../map';
import { WeatherChip } from '../../weather';
import { useVisitStatus } from '../hooks/useChat';

export function AreaBar({ area }: { area: Area }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const small = useWindowDimensions().width < ROOMY_WIDTH;
  const [sheetOpen, setSheetOpen] = useState(false);

  return (
    <View style={styles.bar}>
      <View style={[styles.top, small && styles.tight]}>
        <Touchable
          accessibilityHint={t('chat.areaHint')}
          onPress={() => setSheetOpen(true)}
          style={styles.identity}
        >
          <View style={styles.line}>
            <View style={styles.shrink}>
              <AreaTitle
                area={area}
                variant={small ? 'bodyStrong' : 'barTitle'}
                maxFontSizeMultiplier={CAPPED_SCALE}
              />
            </View>
            <ChevronDown size={small ? 14 : 18} color={colors.muted} />
          </View>
          <Presence area={area} />
        </Touchable>
        <WeatherChip area={area} />
        <FavoriteStar area={area} />
      </View>
      <RangeChips />
      <AreaSheet area={area} open={sheetOpen} onClose={() => setSheetOpen(false)} />
    </View>
  );
}

function Presence({ area }: { area: Area }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const online = useVisitStatus(area, 'online');
  const standing = t(useOwnCell()?.startsWith(area.geohash) ? 'chat.yourArea' : 'chat.visiting');

  return (
    <View style={styles.line}>
      {online !== null && <View style={styles.dot} />}
      <Text variant="small" tone="muted" maxFontSizeMultiplier={CAPPED_SCALE} style={styles.shrink}>
        {online === null
          ? standing
          : `${t('chat.online', { number: format.number(online) })} · ${standing}`}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.border },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  tight: { paddingRight: space.xs },
  identity: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  shrink: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: radius.full, backgroundColor: colors.online },
}));
