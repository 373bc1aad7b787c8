// Gives a favourite a label of the member's own.
import { favoriteLabelSchema, LIMITS, Refusal, textLength } from '@hereabouts/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, Dialog, TextField } from '../../../components/ui';
import { space } from '../../../core/theme';
import { errorText } from '../../../i18n';
import { useAreaWords } from '../../area';
import { useEditFavorites } from '../hooks/useEditFavorites';
import type { Starred } from '../store/edits';

const labelForm = z.object({ label: favoriteLabelSchema });

interface Props {
  favorite: Starred | undefined;
  onClose: () => void;
}

export function RenameDialog({ favorite, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog open={favorite !== undefined} onClose={onClose} title={t('favorites.rename.title')}>
      {favorite && <LabelForm favorite={favorite} onClose={onClose} />}
    </Dialog>
  );
}

function LabelForm({ favorite, onClose }: Props & { favorite: Starred }) {
  const { t } = useTranslation();
  const { areaName } = useAreaWords();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(labelForm),
    defaultValues: { label: favorite.label },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'label' });
  const { mutate: edit, isPending } = useEditFavorites((error) =>
    setError('label', { message: error instanceof Refusal ? error.code : undefined }),
  );

  const save = handleSubmit((changes) =>
    edit({ kind: 'change', geohash: favorite.geohash, changes }, { onSuccess: onClose }),
  );

  return (
    <>
      <TextField
        label={t('favorites.rename.label')}
        hint={t('favorites.rename.hint')}
        placeholder={areaName(favorite)}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void save()}
        error={fieldState.error && errorText(fieldState.error.message)}
        counter={{ length: textLength(field.value), max: LIMITS.favoriteLabelLength }}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Button
        label={t('common.save')}
        busy={isPending}
        onPress={() => void save()}
        style={styles.save}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ save: { marginTop: space.md } });
