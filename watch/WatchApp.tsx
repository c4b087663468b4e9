import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WatchPlatform} from '../src/services/ports';
import {colors, FACE_SIZE} from './face';
import {IdleFace} from './IdleFace';
import {LiveFace} from './LiveFace';
import {usePhone} from './usePhone';

interface WatchAppProps {
  platform: WatchPlatform;
  round: boolean;
  /** The shorter side of the screen. */
  size: number;
}

export const WatchApp: FC<WatchAppProps> = ({platform, round, size}) => {
  const heard = usePhone(platform);
  return (
    <View style={styles.screen}>
      <View style={[styles.face, {transform: [{scale: size / FACE_SIZE}]}]}>
        {typeof heard === 'object' ? (
          <LiveFace session={heard} round={round} />
        ) : (
          <IdleFace reason={heard} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  face: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
