// Changes the member's photo, username and bio. Saving leads to the chat.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../../components/DetailScreen';
import { showToast } from '../../../components/ui';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { ProfileForm } from '../components/ProfileForm';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditOwnProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useProfileForm();
  const { isDirty, isSubmitSuccessful: saved } = useFormState({ control: form.control });

  useDiscardGuard((isDirty || form.uploading) && !saved, {
    title: t('profile.discard.question'),
    body: t('profile.discard.effect'),
  });
  // In an effect, so that the guard has stood down before the screen leaves.
  useEffect(() => {
    if (!saved) return;
    showToast({ text: t('profile.saved') });
    navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
  }, [saved, navigation, t]);

  return (
    <DetailScreen title={t('profile.edit')}>
      <ProfileForm {...form} />
    </DetailScreen>
  );
}
