import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Inset, Text, Touchable} from '../../components';
import {radius, space} from '../../utils';
import type {FaqEntry} from './faq';

export const FaqRow: FC<FaqEntry> = ({question, answer}) => {
  const [open, setOpen] = useState(false);
  return (
    <Inset>
      <Touchable
        aria-expanded={open}
        style={styles.head}
        onPress={() => setOpen(!open)}>
        <Text variant="value" style={styles.question}>
          {question}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="quiet" />
      </Touchable>
      {open && (
        <Text color="quiet" style={styles.answer}>
          {answer}
        </Text>
      )}
    </Inset>
  );
};

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  question: {flex: 1},
  answer: {paddingHorizontal: 10, paddingBottom: space.md},
});
