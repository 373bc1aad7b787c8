// Takes the words that a screen reader says in place of the photo.
import { imageAltSchema, LIMITS, textLength } from '@hereabouts/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, TextField } from '../../../components/ui';
import { useErrorText } from '../../../i18n';

interface Props {
  open: boolean;
  alt: string;
  onChange: (alt: string) => void;
  onClose: () => void;
}

export function DescribeDialog({ open, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      open={open}
      onClose={field.onClose}
      title={t('photos.describe.title')}
      body={t('photos.describe.body')}
    >
      <DescriptionField {...field} />
    </Dialog>
  );
}

// It holds its own text, because a value that came through the dialog's portal would lag a key behind.
function DescriptionField({ alt, onChange, onClose }: Omit<Props, 'open'>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [text, setText] = useState(alt);
  const { error } = imageAltSchema.safeParse(text);

  return (
    <>
      <TextField
        autoFocus
        multiline
        label={t('photos.describe.label')}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          onChange(typed);
        }}
        counter={{ length: textLength(text), max: LIMITS.imageAltLength }}
        error={error && errorText(error.issues[0]?.message)}
      />
      <Button label={t('common.done')} disabled={Boolean(error)} onPress={onClose} />
    </>
  );
}
