import {Children, type FC, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {useIsLargeText} from '../../utils';
import {Row} from '../base/Row';

/** Fields side by side, or each on its own line when the system's text is large. */
export const FieldRow: FC<PropsWithChildren> = ({children}) =>
  useIsLargeText() ? (
    Children.map(children, field => <Row>{field}</Row>)
  ) : (
    <Row style={styles.row}>{children}</Row>
  );

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});
