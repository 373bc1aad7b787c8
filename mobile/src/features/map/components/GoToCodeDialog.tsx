// Opens the chat of a typed area code or a pasted link.
import { parseAreaCode, parseAreaLink, type Area } from '@hereabouts/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Dialog, TextField } from '../../../components/ui';
import { space } from '../../../core/theme';
import { useAreaWords, useGoToArea } from '../../area';

export function GoToCodeDialog({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const goToArea = useGoToArea();

  return (
    <Dialog open={open} onClose={onClose} title={t('map.code.title')}>
      <CodeForm
        onArea={(area) => {
          onClose();
          goToArea(area);
        }}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

function CodeForm({ onArea }: { onArea: (area: Area) => void }) {
  const { t } = useTranslation();
  const { areaName, cellSize } = useAreaWords();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const area = parseAreaCode(typed) ?? parseAreaLink(typed);
  const submit = () => (area ? onArea(area) : setRefused(true));

  return (
    <>
      <TextField
        mono
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        label={t('map.code.label')}
        placeholder={t('area.exampleCode')}
        hint={area ? `${areaName(area)} · ${cellSize(area.geohash)}` : t('map.code.hint')}
        error={refused && !area ? t('map.code.invalid') : null}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label={t('map.code.go')} onPress={submit} style={styles.submit} />
    </>
  );
}

const styles = StyleSheet.create({ submit: { marginTop: space.sm } });
