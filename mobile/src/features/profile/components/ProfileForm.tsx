// Photo, username and bio, above the Save button.
import { LIMITS, textLength } from '@hereabouts/common';
import { useController, useFormState, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Problem, TextField } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { space } from '../../../core/theme';
import { useErrorText } from '../../../i18n';
import { ProfilePhotoField } from '../../photos';
import type { useProfileForm } from '../hooks/useProfileForm';

export function ProfileForm({
  control,
  setFocus,
  uploading,
  setUploading,
  save,
}: ReturnType<typeof useProfileForm>) {
  const { t } = useTranslation();
  const { id } = useMe();
  const { errors, isSubmitting } = useFormState({ control });
  const { onChange: setUsername, ...username } = useController({ control, name: 'username' }).field;
  const { onChange: setBio, ...bio } = useController({ control, name: 'bio' }).field;
  const { onChange: setPhotoUrl, value: photoUrl } = useController({
    control,
    name: 'photoUrl',
  }).field;
  const errorText = useErrorText();
  const explain = (error?: Pick<FieldError, 'message'>) => error && errorText(error.message);

  return (
    <View style={styles.form}>
      <ProfilePhotoField
        user={{ id, username: username.value }}
        value={photoUrl}
        onChange={setPhotoUrl}
        onUploadingChange={setUploading}
      />
      <TextField
        {...username}
        onChangeText={setUsername}
        label={t('profile.username')}
        hint={t('profile.usernameHint', {
          min: LIMITS.usernameMinLength,
          max: LIMITS.usernameMaxLength,
        })}
        error={explain(errors.username)}
        counter={{ length: textLength(username.value), max: LIMITS.usernameMaxLength }}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bio')}
      />
      <TextField
        {...bio}
        onChangeText={setBio}
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        hint={t('profile.bioHint')}
        error={explain(errors.bio)}
        counter={{ length: textLength(bio.value), max: LIMITS.bioLength }}
        multiline
      />
      <View style={styles.foot}>
        {errors.root && (
          <Problem text={errorText(errors.root.message)} variant="secondary" center />
        )}
        <Button label={t('common.save')} busy={isSubmitting} disabled={uploading} onPress={save} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: space.lg + space.xs },
  foot: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md },
});
