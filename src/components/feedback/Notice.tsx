import type {FC, PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {type IconName, space} from '../../utils';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Inset} from '../cards/Inset';
import {useAlertAnnouncement} from './useAlertAnnouncement';

interface NoticeProps extends PropsWithChildren {
  message: string;
  icon?: IconName;
  /** Something went wrong, and screen readers say so at once. */
  error?: boolean;
}

/** A tip or an error inside a card. Its children stand at the right. */
export const Notice: FC<NoticeProps> = ({
  message,
  error,
  icon = error ? 'alert-circle-outline' : 'information-outline',
  children,
}) => {
  useAlertAnnouncement(error ? message : undefined);
  return (
    <Inset
      {...(error && {role: 'alert', 'aria-live': 'assertive'})}
      style={styles.notice}>
      <Icon name={icon} size={20} color={error ? 'danger' : 'link'} />
      <Text
        variant="caption"
        color={error ? 'danger' : 'text'}
        style={styles.message}>
        {message}
      </Text>
      {children}
    </Inset>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  message: {flex: 1, paddingVertical: 6},
});
