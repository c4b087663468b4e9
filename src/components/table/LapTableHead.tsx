import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {size} from '../../utils';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {type LapTable, ROW_PADDING} from './useLapTable';

interface LapTableHeadProps {
  table: LapTable;
}

/** Hidden from screen readers, since each row names its own figures. */
export const LapTableHead: FC<LapTableHeadProps> = ({
  table: {naming, lapNumberWidth, columns, overflow, onLayout},
}) => (
  <View style={styles.head} onLayout={onLayout}>
    {overflow.map(({once}) =>
      once ? (
        <Text key={once} variant="label">
          {once}
        </Text>
      ) : null,
    )}
    <Row aria-hidden gap={0}>
      <Text variant="small" color="quiet" style={styles.name}>
        {naming === 'lap' ? 'Lap' : 'Run'}
      </Text>
      {[
        ...(naming === 'both' ? [{heading: 'Lap', width: lapNumberWidth}] : []),
        ...columns,
      ].map(({heading, width}) => (
        <Text
          key={heading}
          variant="small"
          color="quiet"
          align="right"
          style={{width}}>
          {heading}
        </Text>
      ))}
    </Row>
  </View>
);

const styles = StyleSheet.create({
  head: {paddingHorizontal: ROW_PADDING + size.outline},
  name: {flex: 1},
});
