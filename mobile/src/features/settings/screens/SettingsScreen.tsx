// The Settings tab.
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { ListGroup, ListRow, Screen, TopBar } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { space } from '../../../core/theme';
import { NotificationToggles } from '../../notifications';
import { useBlockedIds } from '../../safety';
import { AppearanceGroup } from '../components/AppearanceGroup';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { ModerationGroup } from '../components/ModerationGroup';
import { OwnProfileLink } from '../components/OwnProfileLink';
import { SignOutRow } from '../components/SignOutRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const blocked = useBlockedIds().size;
  const header = (
    <>
      <TopBar large title={t('tabs.settings')} />
      <OfflineBanner />
    </>
  );

  return (
    <Screen scroll edges={['top']} header={header} contentStyle={styles.screen}>
      <OwnProfileLink me={me} onPress={() => navigation.navigate('EditProfile')} />
      {me.moderator && <ModerationGroup />}
      <AppearanceGroup />
      <NotificationToggles />
      <ListGroup title={t('settings.groups.privacy')}>
        <ListRow
          chevron
          icon={ShieldCheck}
          label={t('privacy.title')}
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          chevron
          icon={Ban}
          label={t('safety.blocked.title')}
          value={blocked ? String(blocked) : undefined}
          onPress={() => navigation.navigate('BlockList')}
        />
      </ListGroup>
      <ListGroup title={t('settings.groups.account')}>
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          chevron
          icon={Info}
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { gap: space.lg, padding: space.lg } });
