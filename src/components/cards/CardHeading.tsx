import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type IconName, useIsLargeText} from '../../utils';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {IconDisc} from './IconDisc';

interface CardHeadingProps extends PropsWithChildren {
  title: string;
  /** Words, or a view such as a `Status`. */
  detail?: ReactNode;
  /** Decorative, so large text takes its room. */
  icon?: IconName;
  /** Takes the place of the icon's disc. */
  leading?: ReactNode;
}

/** Its children stand at the right. */
export const CardHeading: FC<CardHeadingProps> = ({
  title,
  detail,
  icon,
  leading,
  children,
}) => (
  <Row gap={10}>
    {!useIsLargeText() && icon ? <IconDisc icon={icon} /> : leading}
    <View style={styles.words}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      ) : (
        detail
      )}
    </View>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  words: {flex: 1},
});
