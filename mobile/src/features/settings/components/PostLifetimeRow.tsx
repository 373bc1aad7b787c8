// How long the member's posts last. Shortening that deletes older ones, so it asks first.
import { POST_LIFETIMES_DAYS, type Me } from '@hereabouts/common';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { useSavePreference } from '../../profile';
import { ChoiceRow } from './ChoiceRow';

type Lifetime = Me['postLifetimeDays'];

export function PostLifetimeRow() {
  const { t } = useTranslation();
  const current = useMe().postLifetimeDays;
  const save = useSavePreference();

  function labelOf(days: Lifetime) {
    if (days === null) return t('settings.lifetime.never');
    return days === 1
      ? t('settings.lifetime.after24Hours')
      : t('settings.lifetime.afterDays', { days });
  }

  async function choose(days: Lifetime) {
    const longer = (days ?? Infinity) > (current ?? Infinity);
    const confirmed =
      longer ||
      (await confirm({
        title: t('settings.lifetime.question'),
        body: t('settings.lifetime.effect', { choice: labelOf(days) }),
        confirmLabel: t('settings.lifetime.action'),
        danger: true,
      }));
    if (confirmed) save({ postLifetimeDays: days });
  }

  return (
    <ChoiceRow
      icon={Timer}
      title={t('settings.lifetime.title')}
      body={t('settings.lifetime.body')}
      options={[null, ...POST_LIFETIMES_DAYS].map((value) => ({ value, label: labelOf(value) }))}
      value={current}
      onChange={(days) => void choose(days)}
    />
  );
}
