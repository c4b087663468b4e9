import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Link, ListRow, Notice} from '../../components';
import type {ChipListener} from '../../hooks/useChipListener';
import type {LinkState, ReceiverState} from '../../services/ports';
import {LINK_WORDS} from '../NewSession/linkWords';

const STUCK: readonly LinkState[] = ['idle', 'notFound', 'failed', 'denied'];

function wordsFor({link, problem}: ReceiverState): string {
  const {advice, status} = LINK_WORDS[link];
  return link === 'connected'
    ? 'Listening. Carry the chip past a transmitter.'
    : (problem ?? advice ?? status);
}

export const ChipListenerView: FC<ChipListener> = ({
  receiver,
  start,
  stop,
  choose,
}) => (
  <View aria-live="polite" style={styles.listener}>
    {receiver ? (
      <Notice icon="access-point" message={wordsFor(receiver)}>
        {STUCK.includes(receiver.link) && (
          <Link label="Retry" onPress={start} />
        )}
        <Link label="Cancel" aria-label="Cancel listening" onPress={stop} />
      </Notice>
    ) : (
      <Button
        variant="outline"
        icon="access-point"
        label="Use the next chip heard"
        onPress={start}
      />
    )}
    {receiver?.link === 'choosing' &&
      receiver.nearby.map(device => (
        <ListRow
          key={device.id}
          icon="bluetooth"
          title={device.name}
          onPress={() => choose(device)}
        />
      ))}
  </View>
);

const styles = StyleSheet.create({
  listener: {gap: 6},
});
