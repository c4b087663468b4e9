export type TipName =
  'exercise' | 'athletes' | 'start' | 'live' | 'fullScreen' | 'stop' | 'save';

export interface Tip {
  name: TipName;
  title: string;
  text: string;
  button: string;
  /** It may lie over a time, so it moves on by itself. */
  brief?: boolean;
}

export const BRIEF_TIP_MS = 12_000;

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
    text: 'Timing begins when a chip passes a transmitter. Each time is saved as it arrives.',
    button: 'Next',
    brief: true,
  },
  {
    name: 'fullScreen',
    title: 'Read it from the track',
    text: 'Full screen shows up to four athletes in large digits.',
    button: 'Next',
    brief: true,
  },
  {
    name: 'stop',
    title: 'Stop after the last run',
    text: 'Until then the session keeps recording, also while you use the other tabs.',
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
