// Where the phone stands.
import { Chip, ListGroup } from '@hereabouts/mobile/src/components/ui';
import { space } from '@hereabouts/mobile/src/core/theme';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { choosePosition, POSITIONS, readPosition, type PositionName } from '../position';
import { usePanel } from './context';

const NAMES = Object.keys(POSITIONS) as PositionName[];

export function Positions() {
  const { adapters, restartApp } = usePanel();
  const { data: chosen, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: () => readPosition(adapters.storage),
  });

  async function moveTo(name: PositionName) {
    await choosePosition(adapters.storage, name);
    await refetch();
    restartApp();
  }

  return (
    <ListGroup title="Position" footnote="Kreuzberg, in Berlin, has the most to read.">
      <View role="radiogroup" aria-label="Position" style={styles.choices}>
        {NAMES.map((name) => (
          <Chip
            key={name}
            label={POSITIONS[name].label}
            selected={name === chosen}
            onPress={() => void moveTo(name)}
          />
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
});
