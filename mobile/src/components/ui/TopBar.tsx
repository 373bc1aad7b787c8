// A screen's title bar: `large` on a tab, with a way back on a pushed screen.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space } from '../../core/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: ReactNode;
  large?: boolean;
  onBack?: () => void;
  right?: ReactNode;
}

export function TopBar({ title, large, onBack, right }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          tone="default"
          size={26}
          onPress={() => onBack()}
          style={styles.back}
        />
      )}
      <Text role="heading" variant={large ? 'title' : 'barTitle'} style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  back: { marginLeft: -space.md },
  title: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
}));
