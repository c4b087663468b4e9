import type {FC, PropsWithChildren} from 'react';
import {makeStyles, radius, space} from '../../utils';
import {Row} from '../base/Row';

interface ActionBarProps extends PropsWithChildren {
  /** The height of the home bar, where that lies under the buttons. */
  bottomInset: number;
}

const PADDING = 15;

export const ActionBar: FC<ActionBarProps> = ({bottomInset, children}) => (
  <Row
    wrap
    style={[useStyles().bar, {paddingBottom: Math.max(PADDING, bottomInset)}]}>
    {children}
  </Row>
);

const useStyles = makeStyles(colors => ({
  bar: {
    paddingTop: PADDING,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
