// Asks where a photo should come from.
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet, SheetHeading } from '../../../components/ui';
import type { PhotoSource } from '../../../services/photos/pick';

interface Props {
  title: string;
  open: boolean;
  onClose: () => void;
  onChoose: (source: PhotoSource) => void;
  onRemove?: () => void;
}

export function SourceSheet({ title, open, onClose, onChoose, onRemove }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} label={title}>
      <SheetHeading title={title} body={t('photos.source.note')} />
      <ListGroup>
        <ListRow
          icon={Images}
          label={t('photos.source.library')}
          onPress={() => onChoose('library')}
        />
        <ListRow
          icon={Camera}
          label={t('photos.source.camera')}
          onPress={() => onChoose('camera')}
        />
        {onRemove && (
          <ListRow
            danger
            icon={Trash2}
            label={t('photos.profile.remove')}
            onPress={() => {
              onClose();
              onRemove();
            }}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
