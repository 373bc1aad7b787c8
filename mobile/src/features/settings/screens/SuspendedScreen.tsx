// Takes the app's place for a suspended member, who keeps their say over their own data.
import { SECOND } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, ListGroup, Screen } from '../../../components/ui';
import { meQuery, useSession } from '../../../core/session';
import { space } from '../../../core/theme';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { ExportRow } from '../components/ExportRow';
import { OperatorRows } from '../components/OperatorRows';
import { SignOutRow } from '../components/SignOutRows';

export function SuspendedScreen() {
  const { t } = useTranslation();
  // There is no socket to bring word that the suspension was lifted.
  useQuery({ ...meQuery(useSession().api), staleTime: 0, refetchInterval: 30 * SECOND });

  return (
    <Screen scroll contentStyle={styles.screen}>
      <EmptyState
        icon={CirclePause}
        title={t('settings.suspended.title')}
        body={t('settings.suspended.body')}
      />
      <ListGroup>
        <OperatorRows />
      </ListGroup>
      <ListGroup>
        <ExportRow />
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { gap: space.lg, padding: space.lg } });
