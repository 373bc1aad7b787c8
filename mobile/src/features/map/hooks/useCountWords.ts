// A cell's activity in words: "9 messages", "Quiet", or nothing while it is not known.
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';

export function useCountWords(): (count: number | null) => string | null {
  const { t } = useTranslation();
  const format = useFormat();

  return (count) => {
    if (count === null) return null;
    return count === 0
      ? t('map.quiet')
      : t('map.messages', { count, amount: format.number(count) });
  };
}
