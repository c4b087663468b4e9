import type {FC} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {WatchSession} from '../domain/watch';
import {fonts, typography} from '../src/utils/fonts';
import {colors, FACE_SIZE, fittedSize, LARGEST_TEXT_SCALE} from './face';

interface LiveFaceProps {
  session: WatchSession;
  round: boolean;
}

const ROUND = {edge: 'M37 33 A86 86 0 0 1 155 33', timeWidth: 160};
const SQUARE = {edge: 'M40 12 H152', timeWidth: 176};
const READY_SIZE = 44;

export const LiveFace: FC<LiveFaceProps> = ({session, round}) => {
  const {latest, best, athlete, receiverLost} = session;
  const {edge, timeWidth} = round ? ROUND : SQUARE;
  return (
    <>
      <Svg
        width={FACE_SIZE}
        height={FACE_SIZE}
        style={StyleSheet.absoluteFill}
        aria-hidden>
        <Path
          d={edge}
          fill="none"
          stroke={receiverLost ? colors.amber : colors.accent}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
      <Text
        style={styles.label}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {latest ? athlete || 'Latest lap' : 'No lap yet'}
      </Text>
      <Text
        style={[
          styles.latest,
          {fontSize: latest ? fittedSize(latest, timeWidth, 66) : READY_SIZE},
        ]}
        allowFontScaling={false}>
        {latest || 'Ready'}
      </Text>
      {best !== '' && (
        <View style={styles.pill} accessible>
          <Text style={styles.bestLabel} allowFontScaling={false}>
            Best
          </Text>
          <Text
            style={[styles.best, {fontSize: fittedSize(best, 88, 20)}]}
            allowFontScaling={false}>
            {best}
          </Text>
        </View>
      )}
      {receiverLost && (
        <Text style={styles.warning} role="alert" allowFontScaling={false}>
          Receiver lost
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  label: {...typography.value, maxWidth: 136, color: colors.quiet},
  latest: {
    fontFamily: fonts.figureBold,
    lineHeight: 68,
    color: colors.onHeader,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 30,
    paddingHorizontal: 12,
    borderRadius: 15,
    backgroundColor: colors.accent,
  },
  bestLabel: {...typography.label, color: colors.onAccent},
  best: {fontFamily: fonts.figureBold, color: colors.onAccent},
  warning: {
    ...typography.label,
    position: 'absolute',
    bottom: 15,
    color: colors.amber,
  },
});
