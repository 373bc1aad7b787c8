// A new member chooses how to appear. Saving leads on to the chat.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, Text } from '../../../components/ui';
import { useSignInState } from '../../../core/session';
import { space } from '../../../core/theme';
import { ProfileForm } from '../components/ProfileForm';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useSignInState();
  const form = useProfileForm();

  return (
    <Screen scroll contentStyle={styles.screen}>
      <View style={styles.intro}>
        <Text role="heading" variant="hero" center>
          {t('profile.setup.title')}
        </Text>
        <Text tone="secondary" center>
          {t('profile.setup.body')}
        </Text>
      </View>
      <ProfileForm {...form} />
      <Button
        label={t('settings.signOut.action')}
        variant="ghost"
        size="small"
        onPress={() => void signOut()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { gap: space.xs, paddingHorizontal: space.xl, paddingBottom: space.sm },
  intro: { gap: space.sm, paddingTop: space.xxl + space.sm, paddingBottom: space.xl },
});
