// Links to the terms and the privacy policy, which the server publishes.
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showFailure, Text } from '../../../components/ui';
import { openServerPage, type ServerPage } from '../../../services/serverPages';

export function LegalNote({ serverUrl }: { serverUrl: string }) {
  const { t, i18n } = useTranslation();
  const linkTo = (page: ServerPage) => (
    <Text
      role="link"
      variant="caption"
      tone="secondary"
      style={styles.link}
      onPress={() => void openServerPage(serverUrl, page, i18n.language).catch(showFailure)}
    />
  );
  const links = { terms: linkTo('terms'), privacy: linkTo('privacy') };

  return (
    <Text variant="caption" tone="secondary" center>
      <Trans t={t} i18nKey="auth.legal" components={links} />
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
