import {type FC, useState} from 'react';
import {recipientSchema} from '../../../domain/api';
import type {ExercisePlan, Workout} from '../../../domain/model';
import {Button, IconButton, showToast} from '../../components';
import {useAppSelector, useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {selectReach} from '../Account/account.slice';
import {ShareDialog} from './ShareDialog';

interface ShareContainerProps {
  subject:
    | {kind: 'workout'; workout: Workout}
    | {kind: 'exercise'; exercise: ExercisePlan};
  form?: 'button' | 'icon';
  grow?: boolean;
}

/** The Share action. A `ShareHintContainer` beside it says why it is disabled. */
export const ShareContainer: FC<ShareContainerProps> = ({
  subject,
  form = 'button',
  grow,
}) => {
  const {sharing} = useServices();
  const disabled = useAppSelector(selectReach) !== 'open';
  const [visible, setVisible] = useState(false);
  const [withHeartRate, setWithHeartRate] = useState(false);

  const recipient = useRequestForm({
    schema: recipientSchema,
    initialValues: {email: ''},
    visible,
    failureTitle: 'Not shared',
    async send({email}) {
      const reply = await (subject.kind === 'workout'
        ? sharing.shareWorkout(email, subject.workout, {withHeartRate})
        : sharing.shareExercise(email, subject.exercise));
      setVisible(false);
      showToast(reply);
    },
  });

  const action = {
    icon: 'share-variant',
    label: 'Share',
    disabled,
    onPress() {
      // Consent to send heart rate holds for one recipient.
      if (!recipient.isSubmitting) {
        setWithHeartRate(false);
      }
      setVisible(true);
    },
  } as const;

  return (
    <>
      {form === 'icon' ? (
        <IconButton outlined {...action} />
      ) : (
        <Button grow={grow} {...action} />
      )}
      <ShareDialog
        {...{visible, recipient, withHeartRate}}
        kind={subject.kind}
        name={
          subject.kind === 'workout'
            ? subject.workout.title
            : subject.exercise.name
        }
        onHeartRate={setWithHeartRate}
        onClose={() => setVisible(false)}
      />
    </>
  );
};
