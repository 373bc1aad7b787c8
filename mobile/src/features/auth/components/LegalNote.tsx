// Links to the terms and the privacy policy, which the server publishes.
import { PAGE_PATHS } from '@hereabouts/common';
import { openBrowserAsync } from 'expo-web-browser';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';

export function LegalNote({ serverUrl }: { serverUrl: string }) {
  const { t, i18n } = useTranslation();
  const linkTo = (path: string) => (
    <Text
      role="link"
      variant="caption"
      tone="secondary"
      style={styles.link}
      onPress={() => void openBrowserAsync(`${serverUrl}${path}?ui_locales=${i18n.language}`)}
    />
  );
  const links = { terms: linkTo(PAGE_PATHS.terms), privacy: linkTo(PAGE_PATHS.privacy) };

  return (
    <Text variant="caption" tone="secondary" center>
      <Trans t={t} i18nKey="auth.legal" components={links} />
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
