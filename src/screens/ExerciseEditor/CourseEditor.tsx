import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  closed,
  drawnCourse,
  isFull,
  opened,
  renumbered,
  withoutTransmitter,
  withTransmitterAdded,
} from '../../../domain/courseDraft';
import {formatDistance, groupThousands} from '../../../domain/format';
import {LIMITS} from '../../../domain/model';
import {
  isClosed,
  lapDistanceM,
  stopsOf,
  transmitterCount,
} from '../../../domain/timing';
import {Link, Row, Text, Toggle, useCardWidth} from '../../components';
import type {ExerciseForm} from '../../hooks/useExerciseForm';
import {space, useFontScale} from '../../utils';
import {CourseStretch} from './CourseStretch';
import {TransmitterDialog} from './TransmitterDialog';

interface CourseEditorProps {
  form: ExerciseForm;
}

const ROOM_FOR_A_SEGMENT = 100;

export const CourseEditor: FC<CourseEditorProps> = ({form}) => {
  const {setCourse, formik} = form;
  const {segments, unit} = formik.values;
  const course = drawnCourse(segments);
  const isLoop = isClosed(course);
  const totalM = lapDistanceM(course) ?? 0;
  const [edited, setEdited] = useState<number | null>(null);

  const [width, onLayout] = useCardWidth();
  const fontScale = useFontScale();
  const mostInRow = Math.max(
    1,
    Math.floor(width / ROOM_FOR_A_SEGMENT / fontScale),
  );
  const rowCount = Math.ceil(course.length / mostInRow);
  const firstOf = (row: number): number =>
    Math.ceil((row * course.length) / rowCount);

  return (
    <View style={styles.editor} onLayout={onLayout}>
      <Row wrap>
        <Text variant="heading" level={2}>
          Course
        </Text>
        <Text variant="caption" color="quiet" style={styles.total}>
          {totalM > 0 &&
            `${groupThousands(formatDistance(totalM, unit))} ${unit} ${isLoop ? 'a lap' : 'in all'}`}
        </Text>
        <Link
          icon="plus"
          label="Transmitter"
          aria-label="Add a transmitter"
          disabled={isFull(course)}
          onPress={() => setCourse(withTransmitterAdded(course))}
        />
      </Row>
      {Array.from({length: rowCount}, (_, row) => (
        <CourseStretch
          key={row}
          form={form}
          from={firstOf(row)}
          to={firstOf(row + 1)}
          onTransmitter={setEdited}
        />
      ))}
      <Text variant="caption" color="quiet" align="center">
        {isFull(course) && `A course has at most ${LIMITS.segments} segments. `}
        Tap a transmitter to renumber or remove it.
      </Text>
      <Toggle
        label="Loop back to the start"
        checked={isLoop}
        disabled={!isLoop && isFull(course)}
        onChange={loop => setCourse(loop ? closed(course) : opened(course))}
      />
      <TransmitterDialog
        number={edited}
        taken={stopsOf(course)}
        onRenumber={(from, to) => setCourse(renumbered(course, from, to))}
        onRemove={
          transmitterCount(course) > 1
            ? number => setCourse(withoutTransmitter(course, number))
            : undefined
        }
        onClose={() => setEdited(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {marginTop: space.xs},
  total: {flexGrow: 1},
});
