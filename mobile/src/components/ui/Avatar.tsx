// A member's photo, over an initial on a tint that their id picks. A deleted account has neither.
import { Image, type ImageSource } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../core/theme';
import { Text } from './Text';

interface Props {
  id: string | null;
  name: string | null;
  size: number;
  /** Keep it the same object between renders, or a browser fetches the photo again. */
  source?: ImageSource | null;
}

export function Avatar({ id, name, size, source }: Props) {
  const { tint, initial } = useAvatarColors(id);
  const letter = id && name?.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      {letter ? (
        <Text
          variant="bodyStrong"
          allowFontScaling={false}
          style={{ color: initial, fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {letter}
        </Text>
      ) : (
        <UserRound size={size / 2} color={initial} />
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={id}
          // By default each recycled row would read the photo from disk, and flash the initial.
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function useAvatarColors(id: string | null) {
  const { avatars, subtle, secondary } = useTheme().colors;
  if (!id) return { tint: subtle, initial: secondary };
  const sum = Array.from(id).reduce((total, character) => total + character.charCodeAt(0), 0);
  return avatars[sum % avatars.length] ?? avatars[0];
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
