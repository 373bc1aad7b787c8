// Adds to a control's name, for screen readers, what its badge shows.
import { useTranslation } from 'react-i18next';
import { badgeText } from '../../../components/ui';

export function useUnreadWords(): (name: string, count: number) => string {
  const { t } = useTranslation();
  return (name, count) =>
    count === 0 ? name : t('favorites.unread', { name, count, shown: badgeText(count) });
}
