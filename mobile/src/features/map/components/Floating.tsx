// A card that floats over the map.
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius } from '../../../core/theme';

export function Floating({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
