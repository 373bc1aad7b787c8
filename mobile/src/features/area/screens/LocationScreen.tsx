// Explains what a fix is used for, before the system asks for it.
import Map from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Screen, Text } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { space } from '../../../core/theme';
import { LitCell } from '../components/LitCell';
import { useLocate } from '../hooks/useLocate';
import { useLocationTrouble } from '../hooks/useLocationTrouble';
import { continueWithoutFix } from '../store/stores';

export function LocationScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { busy, request } = useLocate();
  const notice = useLocationTrouble();
  const trouble = notice?.kind === 'unasked' ? null : notice;

  return (
    <Screen scroll contentStyle={styles.screen}>
      <View aria-live="polite" style={styles.story}>
        <LitCell icon={trouble?.icon} />
        <Text role="heading" variant="hero" center style={styles.title}>
          {trouble?.title ?? t('area.intro.title')}
        </Text>
        <Text tone="secondary" center>
          {trouble?.body ?? t('area.intro.body')}
        </Text>
      </View>
      {trouble ? (
        <>
          <Button {...trouble.action} />
          <Button
            variant="secondary"
            icon={Map}
            label={t('area.chooseOnMap')}
            onPress={() => continueWithoutFix(session, trouble.kind)}
          />
        </>
      ) : (
        <Button
          label={t(busy ? 'area.finding' : 'area.allow')}
          busy={busy}
          onPress={() => void request()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { padding: space.xl, gap: space.sm },
  story: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.xl,
  },
  title: { marginTop: space.xl },
});
