// The app's version, and who runs this server on what terms.
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailScreen } from '../../../components/DetailScreen';
import { ListGroup, Logo, Text } from '../../../components/ui';
import { space } from '../../../core/theme';
import { OperatorRows } from '../components/OperatorRows';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <Logo size={72} />
        <Text variant="title" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="secondary" tone="muted">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <ListGroup>
        <OperatorRows />
      </ListGroup>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.xxs, paddingTop: space.xl, paddingBottom: space.md },
  name: { marginTop: space.md },
});
