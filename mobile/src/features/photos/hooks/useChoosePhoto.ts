// From a tap on "library" or "camera" to a file that is safe to send. It explains any failure.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, showFailure } from '../../../components/ui';
import { useSession } from '../../../core/session';
import {
  mayUse,
  pickPhoto,
  type PhotoShape,
  type PhotoSource,
} from '../../../services/photos/pick';
import { preparePhoto, type PreparedPhoto } from '../../../services/photos/prepare';

export function useChoosePhoto(shape: PhotoShape, onChosen: (photo: PreparedPhoto) => void) {
  const { t } = useTranslation();
  const { adapters } = useSession();
  const [step, setStep] = useState<'idle' | 'asking' | 'preparing'>('idle');

  async function explainRefusal() {
    const toSettings = await confirm({
      title: t('photos.cameraOff.title'),
      body: t('photos.cameraOff.body'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.back'),
    });
    if (toSettings) adapters.openSettings();
    setStep('asking');
  }

  async function choose(source: PhotoSource) {
    setStep('idle');
    if (!(await mayUse(source))) return explainRefusal();
    const picked = await pickPhoto(source, shape);
    if (!picked) return;

    setStep('preparing');
    onChosen(await preparePhoto(adapters.photoFiles, picked, shape).finally(() => setStep('idle')));
  }

  return {
    start: () => setStep('asking'),
    preparing: step === 'preparing',
    sheet: {
      open: step === 'asking',
      onClose: () => setStep('idle'),
      onChoose: (source: PhotoSource) => void choose(source).catch(showFailure),
    },
  };
}
