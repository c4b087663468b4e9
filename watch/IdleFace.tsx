import type {FC} from 'react';
import {StyleSheet, Text} from 'react-native';
import Svg from 'react-native-svg';
import {Mark} from '../src/components/art/Mark';
import {typography} from '../src/utils/fonts';
import {colors, LARGEST_TEXT_SCALE} from './face';
import type {IdleReason} from './usePhone';

interface IdleFaceProps {
  reason: IdleReason;
}

const REASONS: Record<IdleReason, string> = {
  noSession: 'No session running',
  silent: 'Phone out of reach',
  otherVersion: 'Update both apps',
};

export const IdleFace: FC<IdleFaceProps> = ({reason}) => (
  <>
    <Svg width={40} height={40} viewBox="0 0 320 320" aria-hidden>
      <Mark transform="translate(-105 -95)" />
    </Svg>
    <Text style={styles.title} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
      Open the phone app
    </Text>
    <Text style={styles.reason} maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
      {REASONS[reason]}
    </Text>
  </>
);

const styles = StyleSheet.create({
  title: {
    ...typography.title,
    lineHeight: 23,
    maxWidth: 130,
    marginTop: 8,
    textAlign: 'center',
    color: colors.onHeader,
  },
  reason: {
    ...typography.caption,
    marginTop: 4,
    marginBottom: 10,
    color: colors.quiet,
  },
});
