// The favourites as cards, each of which opens, swipes away and can be renamed.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../core/theme';
import { useGoToArea } from '../../area';
import { useAskForPushes } from '../../notifications';
import { useEditFavorites } from '../hooks/useEditFavorites';
import { useUnstar } from '../hooks/useUnstar';
import type { Starred } from '../store/edits';
import { FavoriteCard } from './FavoriteCard';
import { RenameDialog } from './RenameDialog';
import { SwipeToRemove } from './SwipeToRemove';

interface Props {
  favorites: Starred[];
  editing: boolean;
  offline: boolean;
}

export function FavoriteList({ favorites, editing, offline }: Props) {
  const goToArea = useGoToArea();
  const askForPushes = useAskForPushes();
  const unstar = useUnstar();
  const { mutate: edit } = useEditFavorites();
  const [naming, setNaming] = useState<Starred>();

  function setNotify({ geohash }: Starred, notify: boolean) {
    edit({ kind: 'change', geohash, changes: { notify } });
    if (notify) askForPushes();
  }

  return (
    <View role="list" style={styles.list}>
      {favorites.map((favorite) => (
        <View key={favorite.geohash} role="listitem">
          <SwipeToRemove enabled={!offline} onRemove={() => unstar(favorite)}>
            {(swiping) => (
              <FavoriteCard
                favorite={favorite}
                editing={editing}
                offline={offline}
                onOpen={() => {
                  if (!swiping) goToArea(favorite);
                }}
                onNotify={(notify) => {
                  if (!swiping) setNotify(favorite, notify);
                }}
                onRename={() => setNaming(favorite)}
                onRemove={() => unstar(favorite)}
              />
            )}
          </SwipeToRemove>
        </View>
      ))}
      <RenameDialog favorite={naming} onClose={() => setNaming(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, paddingVertical: space.lg } });
