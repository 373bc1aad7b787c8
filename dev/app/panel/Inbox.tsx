// The latest codes that the server has mailed.
import { SECOND } from '@hereabouts/common';
import { IconButton, ListGroup, ListRow, Text } from '@hereabouts/mobile/src/components/ui';
import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { usePanel } from './context';

interface MailedCode {
  to: string;
  code: string;
}

export function Inbox() {
  const { dev } = usePanel();
  const { data: mails = [], isError } = useQuery({
    queryKey: ['inbox'],
    queryFn: async () => (await dev.get<MailedCode[]>('/inbox')).data,
    refetchInterval: SECOND,
  });

  return (
    <ListGroup title="Inbox">
      {isError && <ListRow danger icon={CloudOff} label="The dev server is not answering" />}
      {!isError && mails.length === 0 && (
        <ListRow
          icon={Mail}
          label="No mail yet"
          detail="Any address works. Its code arrives here."
        />
      )}
      {mails.map((mail) => (
        <CodeRow key={mail.to + mail.code} {...mail} />
      ))}
    </ListGroup>
  );
}

function CodeRow({ to, code }: MailedCode) {
  const copy = useMutation({ mutationFn: () => setStringAsync(code) });
  return (
    <ListRow
      label={<Text variant="secondary">{to}</Text>}
      right={
        <>
          <Text mono selectable variant="barTitle" tone="accent">
            {code}
          </Text>
          <IconButton
            icon={copy.isSuccess ? Check : Copy}
            size={18}
            label={`Copy the code for ${to}`}
            onPress={() => copy.mutate()}
          />
        </>
      }
    />
  );
}
