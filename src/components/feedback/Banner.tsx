import type {FC} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {type IconName, makeStyles, radius, space} from '../../utils';
import {Icon} from '../base/Icon';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {Link} from '../controls/Link';
import {Spinner} from './Spinner';
import {useAlertAnnouncement} from './useAlertAnnouncement';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  busy?: boolean;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An amber warning above the cards, for as long as something is wrong. */
export const Banner: FC<BannerProps> = ({
  title,
  message,
  icon = 'alert-circle-outline',
  busy,
  action,
  style,
}) => {
  const styles = useStyles();
  useAlertAnnouncement(title);
  return (
    <Row
      role="alert"
      aria-live="assertive"
      gap={10}
      style={[styles.banner, style]}>
      <Icon name={icon} size={24} color="onAccent" />
      <View style={styles.words}>
        <Text variant="action" color="onAccent">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="onAccent">
            {message}
          </Text>
        ) : null}
      </View>
      {busy && <Spinner color="onAccent" />}
      {action && <Link {...action} color="onAccent" />}
    </Row>
  );
};

const useStyles = makeStyles(colors => ({
  banner: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.amber,
  },
  words: {flex: 1},
}));
