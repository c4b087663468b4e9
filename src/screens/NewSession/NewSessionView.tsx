import {type FC, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {type Formatter, MODE_LABELS} from '../../../domain/format';
import {transmitterCount} from '../../../domain/timing';
import {
  Button,
  createCountStat,
  Dropdown,
  MedallionCard,
  Notice,
  Screen,
  SPORT_OPTIONS,
  Text,
} from '../../components';
import {useLayout} from '../../utils';
import {TutorialOfferContainer} from '../Tutorial/TutorialOfferContainer';
import {TutorialTarget} from '../Tutorial/TutorialTarget';
import {CourseCard} from './CourseCard';
import {LINK_WORDS} from './linkWords';
import {ReceiverCard, type ReceiverCardProps} from './ReceiverCard';
import {ReceiverPrompt, type ReceiverPromptProps} from './ReceiverPrompt';
import {getStartHint} from './startHint';
import type {SetupForm} from './useSetup';
import {WhoFields} from './WhoFields';

interface NewSessionViewProps extends ReceiverCardProps, ReceiverPromptProps {
  form: SetupForm;
  format: Formatter;
  onAdd: () => void;
}

/** In a shorter window, the medallion would push the team field under the action bar. */
const MEDALLION_MIN_WINDOW_HEIGHT = 700;
const LOW_BATTERY_PERCENT = 15;

export const NewSessionView: FC<NewSessionViewProps> = ({
  form,
  format,
  receiver,
  onAdd,
  onFindOthers,
  ...prompt
}) => {
  const {sport, exercise, exercises} = form.choices;
  const {short, advice, isBusy} = LINK_WORDS[receiver.link];
  const isConnected = receiver.link === 'connected';
  const isBatteryLow = (receiver.batteryPercent ?? 100) <= LOW_BATTERY_PERCENT;
  const startHint = getStartHint(form, receiver.link);
  const isCompact = useLayout().height < MEDALLION_MIN_WINDOW_HEIGHT;

  // ReceiverPrompt is in the first card, which is off screen when "Change" is pressed.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (advice) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [advice]);

  return (
    <Screen
      title="New session"
      scrollRef={scrollRef}
      aside={
        <>
          <ReceiverCard receiver={receiver} onFindOthers={onFindOthers} />
          {exercise && (
            <CourseCard segments={exercise.segments} format={format} />
          )}
        </>
      }
      actions={
        <>
          {isBatteryLow && (
            <View style={styles.batteryWarning}>
              <Notice
                error
                message="The receiver’s battery is low. Charge it soon."
              />
            </View>
          )}
          {startHint && (
            <Text
              variant="small"
              color="quiet"
              align="center"
              style={styles.startHint}>
              {startHint}
            </Text>
          )}
          {receiver.link === 'idle' && (
            <Button
              grow
              icon="bluetooth"
              label="Connect"
              onPress={prompt.onConnect}
            />
          )}
          <TutorialTarget tip="start" style={styles.start}>
            <Button
              icon="play"
              label="Start session"
              disabled={startHint !== null}
              onPress={form.start}
            />
          </TutorialTarget>
        </>
      }>
      <MedallionCard
        compact={isCompact}
        left={createCountStat(form.present.length, 'Athlete')}
        right={createCountStat(
          transmitterCount(exercise?.segments ?? []),
          'Transmitter',
        )}
        medallion={
          isBusy
            ? {icon: 'bluetooth-connect', label: short, progress: 0.3}
            : {
                icon: isConnected ? 'bluetooth' : 'bluetooth-off',
                label: short,
                progress: Number(isConnected),
              }
        }>
        <ReceiverPrompt receiver={receiver} {...prompt} />
        <TutorialOfferContainer />
        <View>
          <TutorialTarget tip="exercise">
            <Dropdown
              label="Sport"
              options={SPORT_OPTIONS}
              value={sport}
              onChange={chosen => form.choose({sport: chosen})}
            />
            <Dropdown
              label="Exercise"
              icon="ray-start-end"
              options={exercises.map(({id, name, mode}) => ({
                value: id,
                label: name,
                detail: MODE_LABELS[mode],
              }))}
              value={exercise?.id ?? null}
              onChange={exerciseId => form.choose({sport, exerciseId})}
            />
          </TutorialTarget>
          <TutorialTarget tip="athletes">
            <WhoFields form={form} onAdd={onAdd} />
          </TutorialTarget>
        </View>
      </MedallionCard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  batteryWarning: {width: '100%'},
  start: {flexGrow: 1},
  startHint: {width: '100%', marginTop: -6},
});
