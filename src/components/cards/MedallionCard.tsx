import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../utils';
import {Figure} from '../base/Figure';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {Card, CARD_PADDING} from './Card';
import {Medallion, MEDALLION_SIZE, type MedallionProps} from './Medallion';
import {fittedSize, type Stat} from './stat';

interface MedallionCardProps extends PropsWithChildren {
  medallion: MedallionProps;
  /** The white figures on the wash, one at each side. */
  left: Stat;
  right: Stat;
  /** Inside the card, beside the medallion. On a small phone each is 88 wide. */
  leftCorner?: ReactNode;
  rightCorner?: ReactNode;
  /** Renders only the card and `children`. */
  compact?: boolean;
}

const BITE = MEDALLION_SIZE / 2;

const SideFigure: FC<Stat> = ({value, label}) => (
  <View accessible style={styles.side}>
    <Figure size={fittedSize(value, 28, 5.5)} color="onHeader" align="center">
      {value}
    </Figure>
    <Text
      variant="small"
      color="onHeader"
      align="center"
      maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  </View>
);

/** A screen's first card, with the medallion biting into its upper edge. */
export const MedallionCard: FC<MedallionCardProps> = ({
  medallion,
  left,
  right,
  leftCorner,
  rightCorner,
  compact,
  children,
}) => (
  <View>
    {!compact && (
      <View style={styles.top}>
        <SideFigure {...left} />
        <Medallion {...medallion} />
        <SideFigure {...right} />
      </View>
    )}
    <Card>
      {!compact && (
        <Row style={styles.corners}>
          <View>{leftCorner}</View>
          <View>{rightCorner}</View>
        </Row>
      )}
      {children}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    marginBottom: -BITE,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  side: {
    flex: 1,
    height: BITE,
    paddingBottom: space.sm,
    justifyContent: 'center',
  },
  corners: {
    minHeight: BITE - CARD_PADDING - space.sm,
    marginHorizontal: -space.xs,
    justifyContent: 'space-between',
  },
});
