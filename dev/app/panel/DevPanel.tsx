// Everything around the app that development can steer.
import { Logo, Text } from '@hereabouts/mobile/src/components/ui';
import { space } from '@hereabouts/mobile/src/core/theme';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PanelContext, type PanelTools } from './context';
import { Inbox } from './Inbox';
import { Positions } from './Positions';
import { Switches } from './Switches';
import { TestLogins } from './TestLogins';

const queries = new QueryClient({ defaultOptions: { queries: { retry: false } } });

interface Props extends Omit<PanelTools, 'dev'> {
  /** Sits beside the title. */
  action: ReactNode;
}

export function DevPanel({ adapters, restartApp, action }: Props) {
  const dev = axios.create({ baseURL: `${adapters.serverUrl}/dev` });

  return (
    <QueryClientProvider client={queries}>
      <PanelContext value={{ adapters, dev, restartApp }}>
        <ScrollView
          role="complementary"
          aria-label="Dev panel"
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            <Logo size={32} />
            <Text role="heading" variant="barTitle" style={styles.title}>
              Dev panel
            </Text>
            {action}
          </View>
          <Inbox />
          <TestLogins />
          <Positions />
          <Switches />
        </ScrollView>
      </PanelContext>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
