import {type FC, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {Button, Card, Link, Notice, Row, Screen, Text} from '../../components';
import type {BluetoothPermission} from '../../hooks/useBluetoothAccess';
import {space} from '../../utils';
import {Carousel} from './Carousel';
import {BLUETOOTH_HINTS, SLIDES} from './slides';

interface Exit {
  label: string;
  onPress: () => void;
}

export interface Exits {
  /** The last slide's button. */
  finish: Exit;
  /** The link under every slide. */
  leave: Exit;
}

interface StepsViewProps extends Exits {
  index: number;
  bluetooth: BluetoothPermission;
  onTurn: (index: number) => void;
  onBack?: () => void;
}

export const StepsView: FC<StepsViewProps> = ({
  index,
  bluetooth: {access, request, openSettings},
  finish,
  leave,
  onTurn,
  onBack,
}) => {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({y: 0});
  }, [index]);

  const next = (): void => onTurn(index + 1);
  const allow = async (): Promise<void> => {
    if (await request()) {
      next();
    }
  };
  const shownAccess = SLIDES[index]?.hint === 'bluetooth' ? access : null;
  const onward =
    index === SLIDES.length - 1 ? finish : {label: 'Next', onPress: next};
  const main =
    shownAccess === 'unasked'
      ? {label: 'Allow Bluetooth', onPress: allow}
      : onward;

  const pages = SLIDES.map(({Picture, title, text, hint}) => ({
    key: title,
    picture: <Picture />,
    words: (
      <View style={[styles.column, styles.words]}>
        <Text variant="display" align="center" level={2}>
          {title}
        </Text>
        <Text color="quiet" align="center" style={styles.text}>
          {text}
        </Text>
        <Notice {...(hint === 'bluetooth' ? BLUETOOTH_HINTS[access] : hint)} />
      </View>
    ),
  }));

  return (
    <Screen title="Set-up" scrollRef={scrollRef} onBack={onBack}>
      <Card style={styles.card}>
        <Carousel {...{pages, index, onTurn}} />
        <View style={[styles.column, styles.buttons]}>
          <Button {...main} />
          <Row wrap style={styles.links}>
            {shownAccess === 'unasked' && (
              <Link label="Not now" onPress={next} />
            )}
            {shownAccess === 'refused' && openSettings && (
              <Link label="Open settings" onPress={openSettings} />
            )}
            <Link {...leave} />
          </Row>
        </View>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  column: {width: '100%', maxWidth: 420, alignSelf: 'center'},
  words: {flexGrow: 1, gap: space.sm},
  text: {flexGrow: 1, marginBottom: space.sm},
  buttons: {gap: space.xs, marginBottom: -space.sm},
  links: {justifyContent: 'space-evenly'},
});
