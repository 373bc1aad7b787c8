// What a screen reader says for a photo.
import { useTranslation } from 'react-i18next';

export function usePhotoLabel(alt: string | null): string {
  const { t } = useTranslation();
  return alt ? t('photos.described', { alt }) : t('photos.photo');
}
