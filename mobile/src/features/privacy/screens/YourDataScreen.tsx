// Who can see what, in plain words.
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Map from 'lucide-react-native/icons/map';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Fact, ListGroup, ListRow, Screen, TopBar } from '../../../components/ui';
import { space } from '../../../core/theme';
import { useOpenArea, useOwnCell } from '../../area';
import { NestedCodes } from '../components/NestedCodes';
import { WhatLeaves } from '../components/WhatLeaves';

const ONLOOKERS = [
  { name: 'members', icon: Users },
  { name: 'server', icon: Server },
  { name: 'mapProvider', icon: Map },
] as const;

export function YourDataScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenArea();
  const ownCell = useOwnCell();

  return (
    <Screen
      scroll
      header={<TopBar title={t('privacy.title')} onBack={() => navigation.goBack()} />}
      contentStyle={styles.screen}
    >
      <WhatLeaves cell={open?.geohash ?? null} />
      <NestedCodes ownCell={ownCell} open={open} />
      <ListGroup>
        <ListRow
          chevron
          icon={Footprints}
          label={t('settings.posts.title')}
          detail={t('settings.posts.summary')}
          onPress={() => navigation.navigate('YourPosts')}
        />
      </ListGroup>
      <ListGroup title={t('privacy.whoSees')}>
        {ONLOOKERS.map(({ name, icon }) => (
          <View key={name} style={styles.onlooker}>
            <Fact icon={icon} title={t(`privacy.${name}.title`)} body={t(`privacy.${name}.body`)} />
          </View>
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { padding: space.lg, gap: space.lg },
  onlooker: { padding: space.lg },
});
