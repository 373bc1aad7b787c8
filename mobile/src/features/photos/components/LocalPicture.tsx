// A prepared file with its cover-up boxes, as the server will store it. It fills its parent.
import type { Cover } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../core/session';
import { makeStyles } from '../../../core/theme';

interface Props {
  file: string;
  label: string;
  covers?: readonly Cover[];
  /** Edges the boxes, so that they can be seen on a dark picture. */
  outlined?: boolean;
}

export function LocalPicture({ file, label, covers = [], outlined }: Props) {
  const styles = useStyles();
  const { photoFiles } = useSession().adapters;
  const { data: uri } = useQuery({
    queryKey: ['photo-file', file],
    queryFn: () => photoFiles.find(file),
    staleTime: 'static',
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.picture]}
    >
      {/* Never on disk: a cached copy would outlast the file, with nothing covered. */}
      <Image source={uri} cachePolicy="memory" accessibilityLabel="" style={styles.image} />
      {covers.map((cover, index) => (
        <View key={index} style={[styles.cover, outlined && styles.outlined, place(cover)]} />
      ))}
    </View>
  );
}

function place({ left, top, width, height }: Cover) {
  const percent = (fraction: number) => `${fraction * 100}%` as const;
  return { left: percent(left), top: percent(top), width: percent(width), height: percent(height) };
}

const useStyles = makeStyles(({ colors }) => ({
  picture: { pointerEvents: 'box-only' },
  // The server puts transparent parts on white.
  image: { flex: 1, backgroundColor: colors.onPhoto },
  cover: { position: 'absolute', backgroundColor: colors.coverUp },
  outlined: { borderWidth: 1.5, borderColor: colors.onPhoto },
}));
