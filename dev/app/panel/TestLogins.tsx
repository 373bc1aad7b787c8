// One press signs a sample member in.
import { Avatar, ListGroup, Text, Touchable } from '@hereabouts/mobile/src/components/ui';
import { space } from '@hereabouts/mobile/src/core/theme';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { MODERATOR, TEST_LOGINS, type SampleName } from '../../sample-members';
import { prepareLaunch } from '../Launch';
import { usePanel } from './context';

export function TestLogins() {
  const { adapters, dev, restartApp } = usePanel();
  const login = useMutation({
    async mutationFn(username: SampleName) {
      const { data } = await dev.post<{ token: string }>('/logins', { username });
      await prepareLaunch(adapters, data.token);
    },
    onSuccess: () => restartApp(),
  });
  const footnote = login.isError
    ? 'That did not work. Is the dev server running?'
    : `Each enters a real mailed code. ${MODERATOR} has reports to review in Settings.`;

  return (
    <ListGroup title="Test logins" footnote={footnote}>
      <View style={styles.members}>
        {TEST_LOGINS.map((name) => (
          <Touchable
            key={name}
            disabled={login.isPending}
            onPress={() => login.mutate(name)}
            style={styles.member}
          >
            <Avatar id={name} name={name} size={40} />
            <Text variant="small">{name}</Text>
          </Touchable>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  members: { flexDirection: 'row' },
  member: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.md },
});
