import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useContext,
} from 'react';
import {View} from 'react-native';
import {Row, Screen} from '../../components';
import {makeStyles, space, useLayout} from '../../utils';
import {InPaneContext} from '../Workouts/panes';

interface WorkoutFrameProps extends PropsWithChildren {
  actions?: ReactNode;
  /** The content is a list that scrolls by itself. */
  list?: boolean;
}

/** A screen of its own, or on a wide window one card beside the list of workouts. */
export const WorkoutFrame: FC<WorkoutFrameProps> = ({
  actions,
  list,
  children,
}) => {
  const styles = useStyles();
  const {gutter} = useLayout();
  return useContext(InPaneContext) ? (
    <View style={styles.pane}>
      <View style={styles.content}>{children}</View>
      {actions && (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  ) : (
    <Screen title="Workout" scroll={!list} actions={actions}>
      {list ? (
        <View style={[styles.content, {marginVertical: -gutter}]}>
          {children}
        </View>
      ) : (
        children
      )}
    </Screen>
  );
};

const useStyles = makeStyles(colors => ({
  pane: {flex: 1, backgroundColor: colors.card},
  content: {flex: 1, justifyContent: 'center'},
  actions: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
