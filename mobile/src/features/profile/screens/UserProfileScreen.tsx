// A member's profile, opened from their avatar.
import { Refusal } from '@hereabouts/common';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../../components/DetailScreen';
import { EmptyState, FailedState, ListGroup, ListRow } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { BlockControl } from '../components/BlockControl';
import { ProfileCard, ProfileCardSkeleton } from '../components/ProfileCard';
import { useProfile } from '../hooks/useProfile';

export function UserProfileScreen({ route }: StaticScreenProps<{ userId: string }>) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('profile.title')}>
      <ProfileContent userId={route.params.userId} />
    </DetailScreen>
  );
}

function ProfileContent({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { data: profile, error, refetch } = useProfile(userId);

  if (error instanceof Refusal && error.code === 'not_found') {
    return (
      <EmptyState icon={UserRoundX} title={t('common.deletedUser')} body={t('profile.gone')} />
    );
  }
  if (!profile)
    return error ? <FailedState error={error} onRetry={refetch} /> : <ProfileCardSkeleton />;

  return (
    <>
      <ProfileCard profile={profile} />
      {userId === me.id ? (
        <ListGroup>
          <ListRow
            chevron
            icon={Pencil}
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </ListGroup>
      ) : (
        <BlockControl user={profile} />
      )}
    </>
  );
}
