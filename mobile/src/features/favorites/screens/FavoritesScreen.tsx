// The Favourites tab.
import { LIMITS } from '@hereabouts/common';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  FailedState,
  Screen,
  Text,
  TopBar,
} from '../../../components/ui';
import { useConnection } from '../../../core/network';
import { space } from '../../../core/theme';
import { FavoritesMuted } from '../../notifications';
import { FavoriteList } from '../components/FavoriteList';
import { FavoritesSkeleton } from '../components/FavoritesSkeleton';
import { useFavorites } from '../hooks/useFavorites';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const offline = useConnection() === 'offline';
  const { data: favorites, error, refetch } = useFavorites();
  const [wantsToEdit, setWantsToEdit] = useState(false);
  const editing = wantsToEdit && !offline;
  const kept = favorites?.length ?? 0;

  useFocusEffect(
    useCallback(() => {
      void refetch();
      return () => setWantsToEdit(false);
    }, [refetch]),
  );

  const tools = kept > 0 && (
    <View style={styles.tools}>
      <Text variant="small" tone="muted">
        {t('favorites.kept', { kept, most: LIMITS.favorites })}
      </Text>
      <Button
        label={t(editing ? 'common.done' : 'favorites.edit')}
        variant="ghost"
        size="small"
        disabled={offline}
        onPress={() => setWantsToEdit(!editing)}
        style={styles.edit}
      />
    </View>
  );

  const header = (
    <>
      <TopBar large title={t('tabs.favorites')} right={tools} />
      {offline && kept > 0 && <Banner icon={WifiOff} text={t('favorites.offline')} />}
      {!offline && favorites?.some(({ notify }) => notify) && <FavoritesMuted />}
    </>
  );

  return (
    <Screen header={header} background="canvas" edges={['top']} scroll>
      {!favorites &&
        (error ? <FailedState error={error} onRetry={refetch} /> : <FavoritesSkeleton />)}
      {favorites && kept === 0 && <NoFavorites />}
      {favorites && kept > 0 && (
        <FavoriteList favorites={favorites} editing={editing} offline={offline} />
      )}
    </Screen>
  );
}

function NoFavorites() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={Star} title={t('favorites.empty.title')} body={t('favorites.empty.body')}>
      <Button
        label={t('favorites.empty.explore')}
        icon={MapIcon}
        size="small"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        style={styles.explore}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  // With large text they stack, and leave the title its room.
  tools: {
    maxWidth: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  edit: { marginLeft: space.xs, marginRight: -space.md, paddingHorizontal: space.md },
  explore: { alignSelf: 'center' },
});
