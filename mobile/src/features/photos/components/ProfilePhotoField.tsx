// The profile form's photo: add, change or remove it. Its value is the address of an upload.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Problem, Touchable } from '../../../components/ui';
import { radius, space } from '../../../core/theme';
import { useChoosePhoto } from '../hooks/useChoosePhoto';
import { useProfileUpload } from '../hooks/useProfileUpload';
import { LocalPicture } from './LocalPicture';
import { MemberAvatar } from './MemberAvatar';
import { SourceSheet } from './SourceSheet';
import { UploadRing } from './UploadRing';

const SIZE = 104;

interface Props {
  user: { id: string; username: string | null };
  value: string | null;
  onChange: (photoUrl: string | null) => void;
  /** True from the choice of a photo until its upload has ended. */
  onUploadingChange: (busy: boolean) => void;
}

export function ProfilePhotoField({ user, value, onChange, onUploadingChange }: Props) {
  const { t } = useTranslation();
  const upload = useProfileUpload(onChange);
  const { start, preparing, sheet } = useChoosePhoto('square', upload.start);
  const busy = preparing || upload.uploading;

  const report = useEffectEvent(onUploadingChange);
  useEffect(() => {
    report(busy);
  }, [busy]);

  return (
    <View style={styles.field}>
      {upload.photo ? (
        <View style={styles.circle}>
          <LocalPicture file={upload.photo.file} label={t('photos.profile.title')} />
          {upload.uploading && <UploadRing progress={upload.progress} onCancel={upload.cancel} />}
        </View>
      ) : (
        // Screen readers and keyboards have the button below.
        <Touchable aria-hidden tabIndex={-1} disabled={busy} onPress={start}>
          <MemberAvatar user={{ ...user, photoUrl: value }} size={SIZE} />
        </Touchable>
      )}

      {upload.failure ? (
        <>
          <Problem
            center
            text={t('photos.profile.failed', { reason: upload.failure })}
            style={styles.failure}
          />
          <View style={styles.choices}>
            <Button variant="ghost" size="small" label={t('common.retry')} onPress={upload.retry} />
            <Button
              variant="ghost"
              size="small"
              label={t('common.discard')}
              onPress={upload.cancel}
            />
          </View>
        </>
      ) : (
        <Button
          variant="ghost"
          size="small"
          label={t(value ? 'photos.profile.change' : 'photos.add')}
          busy={preparing}
          disabled={busy}
          onPress={start}
        />
      )}

      <SourceSheet
        title={t('photos.profile.title')}
        onRemove={value ? () => onChange(null) : undefined}
        {...sheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  failure: { marginTop: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
