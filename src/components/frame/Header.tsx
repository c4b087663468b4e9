import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  darkTheme,
  makeStyles,
  radius,
  space,
  ThemeContext,
  useLayout,
} from '../../utils';
import {Wordmark} from '../art/Wordmark';
import {Row} from '../base/Row';
import {Text} from '../base/Text';
import {IconButton} from '../controls/IconButton';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  accountArea?: ReactNode;
}

export const Header: FC<HeaderProps> = ({title, onBack, accountArea}) => {
  const styles = useStyles();
  const {wide, gutter, headerHeight} = useLayout();
  const {top, left, right} = useSafeAreaInsets();
  const edge = gutter + 10;

  return (
    <View role="banner" style={[styles.lip, {height: top + headerHeight}]}>
      <Row
        style={[
          styles.bar,
          {
            paddingTop: top,
            paddingLeft: left + edge,
            paddingRight: right + edge,
          },
        ]}>
        {/* The header is dark in both themes. */}
        <ThemeContext value={darkTheme}>
          {onBack && (
            <View style={styles.back}>
              <IconButton
                icon="chevron-left"
                label="Back"
                iconSize={30}
                onPress={onBack}
              />
            </View>
          )}
          <View style={styles.wordmark}>
            <Wordmark />
          </View>
          {wide && accountArea && (
            <View style={styles.account}>{accountArea}</View>
          )}
          {title !== '' && (
            <Text
              variant="title"
              color="onHeader"
              level={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.title}>
              {title}
            </Text>
          )}
        </ThemeContext>
      </Row>
    </View>
  );
};

const corners = {
  borderBottomLeftRadius: radius.tile,
  borderBottomRightRadius: radius.tile,
};

const useStyles = makeStyles(colors => ({
  lip: {...corners, paddingBottom: 4, backgroundColor: colors.lip},
  bar: {...corners, flex: 1, backgroundColor: colors.header},
  back: {marginLeft: -14, marginRight: -space.sm},
  wordmark: {flex: 1, minWidth: 90},
  account: {
    paddingRight: space.xl,
    marginRight: space.md,
    borderRightWidth: 1,
    borderColor: colors.outline,
  },
  title: {flexShrink: 1},
}));
