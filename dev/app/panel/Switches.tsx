// Things that are hard to bring about by hand.
import { ListGroup, ListRow, Toggle } from '@hereabouts/mobile/src/components/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { prepareLaunch } from '../Launch';
import { usePanel } from './context';

const WEATHER_FAILS = 'Weather source fails';

export function Switches() {
  const { adapters, dev, restartApp } = usePanel();
  const { data: failing = false, refetch } = useQuery({
    queryKey: ['weather'],
    queryFn: async () => (await dev.get<{ failing: boolean }>('/weather')).data.failing,
  });
  const setFailing = useMutation({
    mutationFn: (value: boolean) => dev.put('/weather', { failing: value }),
    onSuccess: () => refetch(),
  });
  const notify = useMutation({
    mutationFn: async () => (await dev.post<{ sent: number }>('/pushes/test')).data.sent,
  });

  return (
    <ListGroup title="Try">
      <ListRow
        icon={CloudAlert}
        label={WEATHER_FAILS}
        detail={failing ? 'Try another range: readings keep for 10 minutes.' : undefined}
        right={<Toggle label={WEATHER_FAILS} value={failing} onChange={setFailing.mutate} />}
      />
      <ListRow
        icon={BellRing}
        label="Send a test notification"
        detail={notify.data === 0 ? 'No phone allows them yet. Star an area first.' : undefined}
        onPress={notify.mutate}
      />
      <ListRow
        icon={RotateCcw}
        label="Start as a fresh install"
        onPress={() => void prepareLaunch(adapters).then(restartApp)}
      />
    </ListGroup>
  );
}
