// All that members see of each other: photo, username, bio and join date.
import type { Profile } from '@hereabouts/common';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton, Text } from '../../../components/ui';
import { makeStyles, radius, space, useTheme } from '../../../core/theme';
import { useFormat } from '../../../i18n';
import { MemberAvatar } from '../../photos';
import { CellMosaic } from './CellMosaic';

const PHOTO_SIZE = 104;

export function ProfileCard({ profile }: { profile: Profile }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.card}>
      <CellMosaic userId={profile.id} />
      <View style={styles.photo}>
        <MemberAvatar user={profile} size={PHOTO_SIZE} />
      </View>
      <View style={styles.words}>
        <Text role="heading" variant="title" center>
          {profile.username}
        </Text>
        {profile.bio !== '' && (
          <Text tone="secondary" center selectable>
            {profile.bio}
          </Text>
        )}
        <View style={styles.joined}>
          <CalendarDays size={15} color={colors.muted} />
          <Text variant="small" tone="muted">
            {t('profile.joined', { date: format.joinDate(profile.createdAt) })}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function ProfileCardSkeleton() {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      <CellMosaic userId={null} />
      <View style={styles.photo}>
        <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} radius={radius.full} />
      </View>
      <View style={[styles.words, styles.centred]}>
        <Skeleton width="45%" height={24} />
        <Skeleton width="75%" height={18} />
        <Skeleton width="35%" />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  photo: {
    alignSelf: 'center',
    marginTop: -PHOTO_SIZE / 2,
    padding: 5,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  words: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
  centred: { alignItems: 'center' },
  joined: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: space.xs,
  },
}));
