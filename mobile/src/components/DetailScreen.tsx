// A scrolling screen pushed over the tabs, with a way back and a word when offline.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../core/theme';
import { OfflineBanner } from './OfflineBanner';
import { Screen, TopBar } from './ui';

interface Props {
  title: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

export function DetailScreen({ title, right, children }: Props) {
  const navigation = useNavigation();
  const header = (
    <>
      <TopBar title={title} right={right} onBack={() => navigation.goBack()} />
      <OfflineBanner />
    </>
  );

  return (
    <Screen scroll header={header} contentStyle={styles.content}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg + space.xs, padding: space.lg } });
