export type TipName =
  'exercise' | 'athletes' | 'start' | 'live' | 'fullScreen' | 'stop' | 'save';

export interface Tip {
  name: TipName;
  title: string;
  text: string;
  button: string;
  /** It may lie over a time, so its text is one line and it moves on by itself. */
  brief?: boolean;
}

export const BRIEF_TIP_MS = 8000;

export const TIPS: readonly Tip[] = [
  {
    name: 'exercise',
    title: 'Choose the exercise',
    text: 'It sets the course and the figures that you see. Each sport has some ready to use.',
    button: 'Next',
  },
  {
    name: 'athletes',
    title: 'Say who runs',
    text: 'Time one athlete or a whole team. You can add them, with their chips, right here.',
    button: 'Next',
  },
  {
    name: 'start',
    title: 'Connect and start',
    text: 'Switch the receiver on. Once it is connected, press Start session.',
    button: 'Got it',
  },
  {
    name: 'live',
    title: 'Times arrive by themselves',
    text: 'Each one is saved at once.',
    button: 'Next',
    brief: true,
  },
  {
    name: 'fullScreen',
    title: 'Read it from the track',
    text: 'Large digits for up to four athletes.',
    button: 'Next',
    brief: true,
  },
  {
    name: 'stop',
    title: 'Stop after the last run',
    text: 'Until then, it keeps recording.',
    button: 'Got it',
    brief: true,
  },
  {
    name: 'save',
    title: 'Keep the workout',
    text: 'You will find it under Workouts, to review, export or share.',
    button: 'Finish',
  },
];
