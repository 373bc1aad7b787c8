// The first screen: the privacy promise, and the way in.
import Grid from 'lucide-react-native/icons/grid-3x3';
import Image from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Fact, Logo, Problem, Screen, Text } from '../../../components/ui';
import { useSignInState } from '../../../core/session';
import { space } from '../../../core/theme';
import { LegalNote } from '../components/LegalNote';

export function WelcomeScreen() {
  const { t, i18n } = useTranslation();
  const { status, serverUrl, signIn } = useSignInState();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.story}>
        <View style={styles.brand}>
          <Logo size={72} />
          <Text role="heading" variant="hero" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text tone="secondary" center>
            {t('auth.tagline')}
          </Text>
        </View>
        <Fact icon={Grid} title={t('auth.area.title')} body={t('auth.area.body')} />
        <Fact icon={Image} title={t('auth.photos.title')} body={t('auth.photos.body')} />
        <Fact icon={Users} title={t('auth.rooms.title')} body={t('auth.rooms.body')} />
      </ScrollView>
      <View style={styles.foot}>
        {status === 'failed' && (
          <Problem text={t('auth.failed')} variant="secondaryStrong" center />
        )}
        <Button
          label={t('auth.signIn')}
          icon={Mail}
          busy={status === 'signingIn'}
          onPress={() => void signIn(i18n.language)}
        />
        <LegalNote serverUrl={serverUrl} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  story: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: space.xl },
  brand: { alignItems: 'center', gap: space.sm, marginBottom: space.xl },
  name: { marginTop: space.sm },
  foot: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.lg },
});
