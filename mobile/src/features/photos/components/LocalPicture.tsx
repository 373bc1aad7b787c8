// A prepared file with its cover-up boxes, as the server will store it.
import type { Cover, Region } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../core/session';
import { makeStyles } from '../../../core/theme';

interface Props {
  file: string;
  /** Left out where the parent speaks for it. */
  label?: string;
  covers?: readonly Cover[];
  /** Edges the boxes, so that they can be seen on a dark picture. */
  outlined?: boolean;
  /** Within the parent, which it otherwise fills. */
  place?: Region;
}

export function LocalPicture({ file, label, covers = [], outlined, place }: Props) {
  const styles = useStyles();
  const { photoFiles } = useSession().adapters;
  const { data: uri } = useQuery({
    queryKey: ['photo-file', file],
    queryFn: () => photoFiles.find(file),
    staleTime: 'static',
  });

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="img"
      aria-label={label}
      style={[styles.picture, place ?? StyleSheet.absoluteFill]}
    >
      <Image
        source={uri}
        recyclingKey={file}
        // Never on disk: a cached copy would outlast the file, with nothing covered.
        cachePolicy="memory"
        accessibilityLabel=""
        draggable={false}
        style={styles.image}
      />
      {covers.map((cover, index) => (
        <View key={index} style={[styles.cover, outlined && styles.outlined, inPercent(cover)]} />
      ))}
    </View>
  );
}

function inPercent({ left, top, width, height }: Cover) {
  const percent = (fraction: number) => `${fraction * 100}%` as const;
  return { left: percent(left), top: percent(top), width: percent(width), height: percent(height) };
}

const useStyles = makeStyles(({ colors }) => ({
  picture: { position: 'absolute' },
  // The server puts transparent parts on white.
  image: { flex: 1, backgroundColor: colors.onPhoto },
  cover: { position: 'absolute', backgroundColor: colors.coverUp },
  outlined: { borderWidth: 1.5, borderColor: colors.onPhoto },
}));
