// A moderator's way to their work, with how much of it waits.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListGroup, ListRow } from '../../../components/ui';
import { useReviewQueue } from '../../safety';

export function ModerationGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cases = [], refetch } = useReviewQueue();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <ListGroup title={t('settings.groups.moderation')}>
      <ListRow
        chevron
        icon={Flag}
        label={t('safety.review.title')}
        right={<Badge count={cases.length} />}
        onPress={() => navigation.navigate('Review')}
      />
      <ListRow
        chevron
        icon={UserRoundX}
        label={t('safety.suspensions.title')}
        onPress={() => navigation.navigate('Suspensions')}
      />
    </ListGroup>
  );
}
