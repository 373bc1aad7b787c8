// Theme and language.
import { LANGUAGES, THEME_CHOICES } from '@hereabouts/common';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ui';
import { useAppearanceChoice } from '../../../core/appearance';
import { ChoiceRow } from './ChoiceRow';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppearanceGroup() {
  const { t } = useTranslation();
  const [appearance, choose] = useAppearanceChoice();

  const themes = THEME_CHOICES.map((value) => ({
    value,
    label: t(`settings.theme.${value}`),
    icon: THEME_ICONS[value],
  }));
  // Each in its own words, for someone who cannot read the current one.
  const languages = LANGUAGES.map((value) => ({
    value,
    label: t('settings.language.ownName', { lng: value }),
  }));

  return (
    <ListGroup title={t('settings.groups.appearance')}>
      <ChoiceRow
        icon={SunMoon}
        title={t('settings.theme.title')}
        options={themes}
        value={appearance.theme}
        onChange={(theme) => choose({ theme })}
      />
      <ChoiceRow
        icon={Languages}
        title={t('settings.language.title')}
        options={languages}
        value={appearance.language}
        onChange={(language) => choose({ language })}
      />
    </ListGroup>
  );
}
