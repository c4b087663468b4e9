import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Link, ListRow, Notice} from '../../components';
import type {ChipListener} from '../../hooks/useChipListener';
import type {LinkState} from '../../services/ports';

const CONNECTING = 'Connecting to the receiver…';

const WORDS: Record<LinkState, string> = {
  connected: 'Listening. Carry the chip past a transmitter.',
  scanning: CONNECTING,
  connecting: CONNECTING,
  reconnecting: CONNECTING,
  choosing: 'Choose your receiver.',
  idle: 'No receiver is connected.',
  notFound: 'No receiver found. Switch it on and bring it closer.',
  failed: 'The receiver did not connect.',
  bluetoothOff: 'Bluetooth is off. Switch it on.',
  denied: 'Allow Lapbeam to use Bluetooth in your device’s settings.',
  unsupported: 'This device cannot reach a receiver. Type the chip’s ID.',
};
const STUCK: readonly LinkState[] = [
  'idle',
  'notFound',
  'failed',
  'bluetoothOff',
  'denied',
];

export const ChipListenerView: FC<ChipListener> = ({
  receiver,
  start,
  stop,
  choose,
}) => (
  <View aria-live="polite" style={styles.listener}>
    {receiver ? (
      <Notice
        icon="access-point"
        message={receiver.problem ?? WORDS[receiver.link]}>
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
