import type {FC, PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppIcon, Card, Screen, Text} from '../../components';
import {space, useLayout} from '../../utils';

export interface SignInCardProps extends PropsWithChildren {
  /** In the header. */
  title: string;
  heading: string;
  message: string;
  /** Ends the message, on a line of its own. */
  email?: string;
  /** A second card, under the form. */
  footer?: ReactNode;
}

const ICON_SIZE = 88;
const ROOMY_FROM = {width: 380, height: 800};

/** The page of every screen on the way into an account. */
export const SignInCard: FC<SignInCardProps> = ({
  title,
  heading,
  message,
  email,
  footer,
  children,
}) => {
  const {width, height} = useLayout();
  const sides = width >= ROOMY_FROM.width && styles.roomy;
  const top = height >= ROOMY_FROM.height && styles.lowered;
  return (
    <Screen title={title}>
      <View style={[styles.column, top]}>
        <Card style={[styles.card, sides]}>
          <View style={styles.icon}>
            <AppIcon size={ICON_SIZE} />
          </View>
          <View style={styles.words}>
            <Text variant="display" align="center" level={2}>
              {heading}
            </Text>
            <Text color="quiet" align="center">
              {message}
              {email ? <Text variant="strong">{`\n${email}`}</Text> : null}
            </Text>
          </View>
          {children}
        </Card>
        {footer && <Card style={sides}>{footer}</Card>}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: {width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.xl},
  card: {
    marginTop: ICON_SIZE / 2,
    paddingTop: 0,
    paddingBottom: 24,
    borderRadius: 50,
    borderBottomRightRadius: 0,
  },
  lowered: {paddingTop: 24},
  roomy: {paddingHorizontal: 24},
  icon: {alignSelf: 'center', marginTop: -ICON_SIZE / 2},
  words: {gap: space.xs, marginVertical: 6},
});
