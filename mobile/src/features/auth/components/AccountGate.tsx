// Shows its children once the account is known, from the phone's copy or from the server.
import type { Me } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailedState, Logo, Screen } from '../../../components/ui';
import { useFollowAccountAppearance } from '../../../core/appearance';
import { MeContext, meQuery, useSession } from '../../../core/session';

export function AccountGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { data: me, error, refetch } = useQuery(meQuery(useSession().api));

  if (me) return <KnownAccount me={me}>{children}</KnownAccount>;
  return (
    <Screen>
      {error ? (
        <FailedState error={error} onRetry={refetch} />
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.waiting}>
          <Logo size={72} />
        </View>
      )}
    </Screen>
  );
}

function KnownAccount({ me, children }: { me: Me; children: ReactNode }) {
  useFollowAccountAppearance(me);
  return <MeContext value={me}>{children}</MeContext>;
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
