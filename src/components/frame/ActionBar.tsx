import type {FC, PropsWithChildren} from 'react';
import {makeStyles, radius, space} from '../../utils';
import {Row} from '../base/Row';

interface ActionBarProps extends PropsWithChildren {
  /** The height of the home bar, where that lies under the buttons. */
  bottomInset: number;
}

export const ACTION_BAR_PADDING = 15;

export const ActionBar: FC<ActionBarProps> = ({bottomInset, children}) => (
  <Row
    wrap
    style={[
      useStyles().bar,
      {paddingBottom: Math.max(ACTION_BAR_PADDING, bottomInset)},
    ]}>
    {children}
  </Row>
);

const useStyles = makeStyles(colors => ({
  bar: {
    paddingTop: ACTION_BAR_PADDING,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    // A hairline that separates the bar from a card scrolling under it.
    boxShadow: `0 -1px 0 ${colors.line}`,
  },
}));
