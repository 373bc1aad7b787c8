// The banner that a phone's system would draw for a notification.
import { SECOND } from '@hereabouts/common';
import { Logo } from '@hereabouts/mobile/src/components/ui';
import { useInForeground } from '@hereabouts/mobile/src/core/network';
import { useEffect } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

const TIME_ON_SCREEN = 10 * SECOND;

interface Banner {
  title: string;
  body: string;
  onPress: () => void;
}

const useBanner = create<{ banner: Banner | null }>(() => ({ banner: null }));
export const hideBanner = () => useBanner.setState({ banner: null });

export function showBanner(banner: Banner): void {
  useBanner.setState({ banner });
}

export function PushBanner() {
  const { banner } = useBanner();
  const seen = useInForeground();

  // In a hidden tab it waits, as it would on a lock screen.
  useEffect(() => {
    if (!banner || !seen) return;
    const timer = setTimeout(hideBanner, TIME_ON_SCREEN);
    return () => clearTimeout(timer);
  }, [banner, seen]);

  if (!banner) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${banner.title}. ${banner.body}`}
      style={styles.banner}
      onPress={() => {
        hideBanner();
        banner.onPress();
      }}
    >
      <Logo size={38} />
      <View style={styles.words}>
        <Text style={styles.title}>{banner.title}</Text>
        <Text style={styles.body}>{banner.body}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: Platform.OS === 'web' ? 8 : 60,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: 22,
    backgroundColor: '#3f3f46',
    boxShadow: '0 8px 24px #0006',
  },
  words: { flex: 1, gap: 2 },
  title: { fontSize: 15, fontWeight: '600', color: '#fff' },
  body: { fontSize: 14, color: '#e4e4e7' },
});
