import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Inset, ListRow, Row, Text} from '../../components';
import type {ReceiverDevice, ReceiverState} from '../../services/ports';
import {space} from '../../utils';
import {BROWSER_STEPS, LINK_WORDS} from './linkWords';

export interface ReceiverPromptProps {
  receiver: ReceiverState;
  onConnect: () => void;
  onChooseDevice: (device: ReceiverDevice) => void;
  /** Absent in a browser. */
  onOpenSettings?: () => void;
}

/** Says what stands between the user and the receiver, for as long as something does. */
export const ReceiverPrompt: FC<ReceiverPromptProps> = ({
  receiver: {link, nearby, problem},
  onConnect,
  onChooseDevice,
  onOpenSettings,
}) => {
  const {status, advice} = LINK_WORDS[link];
  if (!advice) {
    return null;
  }
  return (
    <Inset tone="attention" style={styles.prompt}>
      <View role="alert" aria-live="assertive">
        <Text variant="heading">{status}</Text>
        <Text color="quiet">{(link === 'failed' && problem) || advice}</Text>
      </View>
      {link === 'denied' && !onOpenSettings && (
        <View>
          {BROWSER_STEPS.map((step, index) => (
            <Row key={step} gap={space.xs} style={styles.step}>
              <Text variant="small" style={styles.stepNumber}>
                {index + 1}.
              </Text>
              <Text variant="small" style={styles.stepText}>
                {step}
              </Text>
            </Row>
          ))}
        </View>
      )}
      {link === 'choosing' &&
        nearby.map(device => (
          <ListRow
            key={device.id}
            icon="access-point"
            title={device.name}
            onPress={() => onChooseDevice(device)}
          />
        ))}
      {link !== 'choosing' && link !== 'unsupported' && (
        <Row wrap>
          {link === 'denied' && onOpenSettings && (
            <Button grow label="Open settings" onPress={onOpenSettings} />
          )}
          <Button
            grow
            variant="outline"
            label="Try again"
            onPress={onConnect}
          />
        </Row>
      )}
    </Inset>
  );
};

const styles = StyleSheet.create({
  prompt: {gap: space.sm, marginTop: space.xs, padding: space.md},
  step: {alignItems: 'flex-start'},
  stepNumber: {minWidth: space.md},
  stepText: {flex: 1},
});
