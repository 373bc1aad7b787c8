// Fills a space whose content did not load, with the cause and a retry.
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  return (
    <EmptyState icon={CloudOff} title={t('common.loadFailed')} body={errorText(error)}>
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        size="small"
        onPress={() => onRetry()}
        style={styles.retry}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'center' } });
