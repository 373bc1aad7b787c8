// Stands in for the chat until a fix or the map has given an area.
import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Map from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components/ui';
import { useLocationTrouble } from '../hooks/useLocationTrouble';

export function NoAreaYet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trouble = useLocationTrouble();

  return (
    <Screen scroll edges={['top']}>
      <EmptyState
        icon={trouble?.icon ?? LocateFixed}
        title={trouble?.title ?? t('area.finding')}
        body={trouble?.body}
      >
        {trouble && <Button {...trouble.action} />}
        <Button
          variant="secondary"
          icon={Map}
          label={t('area.chooseOnMap')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
        />
      </EmptyState>
    </Screen>
  );
}
