// Opens from a chat's title: the area's true size, the areas next door, and ways to others.
import { areaOf, type Area } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow, Sheet, Text } from '../../../components/ui';
import { AreaTitle, useAreaWords, useGoToArea, useOwnCell } from '../../area';
import { useShareArea } from '../hooks/useShareArea';
import { GoToCodeDialog } from './GoToCodeDialog';
import { Neighbors } from './Neighbors';

interface Props {
  area: Area;
  open: boolean;
  onClose: () => void;
}

export function AreaSheet({ area, open, onClose }: Props) {
  const { t } = useTranslation();
  const { areaName, cellSize } = useAreaWords();
  const navigation = useNavigation();
  const goToArea = useGoToArea();
  const ownCell = useOwnCell();
  const share = useShareArea();
  const [askingCode, setAskingCode] = useState(false);

  function closeAnd(next: () => void) {
    onClose();
    next();
  }

  return (
    <>
      <Sheet open={open} onClose={onClose} label={areaName(area)}>
        <View>
          <AreaTitle area={area} />
          <Text variant="secondary" tone="secondary">
            {t('map.size', { size: cellSize(area.geohash) })}
          </Text>
        </View>
        <Neighbors area={area} onChoose={(chosen) => closeAnd(() => goToArea(chosen))} />
        <ListGroup>
          {ownCell && !ownCell.startsWith(area.geohash) && (
            <ListRow
              chevron
              icon={LocateFixed}
              label={t('map.backToOwn')}
              onPress={() => closeAnd(() => goToArea(areaOf(ownCell, area.precision)))}
            />
          )}
          <ListRow
            chevron
            icon={Share2}
            label={t('map.share')}
            onPress={() => closeAnd(() => share(area))}
          />
          <ListRow
            chevron
            icon={Hash}
            label={t('map.code.title')}
            onPress={() => closeAnd(() => setAskingCode(true))}
          />
          <ListRow
            chevron
            icon={ShieldCheck}
            label={t('map.privacy')}
            onPress={() => closeAnd(() => navigation.navigate('YourData'))}
          />
        </ListGroup>
      </Sheet>
      <GoToCodeDialog open={askingCode} onClose={() => setAskingCode(false)} />
    </>
  );
}
