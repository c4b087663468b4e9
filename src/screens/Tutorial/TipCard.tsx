import {type FC, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Link, Row, Text} from '../../components';
import {darkTheme, space, ThemeContext, useLayout} from '../../utils';
import {announce} from './attention';
import {BRIEF_TIP_MS, type Tip, TIPS} from './tips';

interface TipCardProps {
  tip: Tip;
  onNext: () => void;
  onSkip: () => void;
}

const WIDEST = 400;
/** A tip does not scroll, and its buttons must stay on the screen. */
const MAX_TEXT_SCALE = 1.5;

/** Dark in both themes, like the bubble that `TipOverlay` draws around it. */
export const TipCard: FC<TipCardProps> = ({tip, onNext, onSkip}) => {
  const {title, text, button, brief} = tip;
  const card = useRef<View>(null);
  const width = Math.min(WIDEST, useLayout().width - 2 * space.lg);

  useEffect(() => announce(card.current, `${title}. ${text}`), [title, text]);
  useEffect(() => {
    if (brief) {
      const timer = setTimeout(onNext, BRIEF_TIP_MS);
      return () => clearTimeout(timer);
    }
  }, [brief, onNext]);

  return (
    <ThemeContext value={darkTheme}>
      <View
        ref={card}
        role="dialog"
        aria-label={`Tip: ${title}`}
        tabIndex={-1}
        style={[styles.card, {width}]}
        onAccessibilityEscape={onSkip}>
        <Text
          variant="heading"
          level={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Text maxFontSizeMultiplier={MAX_TEXT_SCALE}>{text}</Text>
        <Row wrap gap={space.md} style={styles.foot}>
          <Text variant="small" color="quiet" style={styles.count}>
            {TIPS.indexOf(tip) + 1} of {TIPS.length}
          </Text>
          <Link label="Skip tour" onPress={onSkip} />
          <Button label={button} onPress={onNext} />
        </Row>
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  foot: {marginTop: space.sm},
  count: {flexGrow: 1},
});
