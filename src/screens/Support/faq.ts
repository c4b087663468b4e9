import {formatCount} from '../../../domain/format';
import {LIMITS} from '../../../domain/model';
import type {IconName} from '../../utils';

export interface FaqEntry {
  question: string;
  answer: string;
}

export interface FaqTopic {
  title: string;
  icon: IconName;
  entries: readonly FaqEntry[];
}

export const FAQ: readonly FaqTopic[] = [
  {
    title: 'Timing',
    icon: 'timer-outline',
    entries: [
      {
        question: 'Where do the transmitters go?',
        answer:
          'For laps, put one on the start line. For a sprint or a descent, put one at the start, one at the finish and one wherever you want a split. Their numbers must match the course in your exercise.',
      },
      {
        question: 'How accurate are the times?',
        answer:
          'Times are shown to 0.02 s. The receiver stamps each pass with its own clock, so a slow phone or a weak connection changes no time.',
      },
      {
        question: 'What are a lap, a split and an intermediate?',
        answer:
          'A lap is one trip along the course. A split is the time since the run began. An intermediate is the time from one transmitter to the next. An exercise’s timing mode chooses which is shown largest.',
      },
      {
        question: 'Why did a run get no time?',
        answer:
          'The chip missed the start or the finish, or the transmitter’s number is not on the course. The Live screen says why a pass gave no time. A chip that nobody in the session owns shows as an unknown chip: press Assign, and its athlete gets all its times, the earlier ones too.',
      },
      {
        question: 'Why is the speed blank?',
        answer:
          'Speed needs a distance. Enter the distances of the course in the exercise, under Library, before you start. A past workout keeps the distances that it was timed with.',
      },
      {
        question: 'Can I correct a wrong time or a wrong name?',
        answer:
          'Yes, during the session or afterwards. Press the lap to exclude it, or to give the run to another athlete. Ranks and best times follow, and you can undo every correction. The measured times themselves cannot be edited.',
      },
      {
        question: 'Can Lapbeam read the times aloud?',
        answer:
          'Yes. Switch Voice on at the foot of the Live screen. It uses this device’s own speech, so a voice that works offline must be installed.',
      },
      {
        question: 'Can athletes share a chip?',
        answer: `Yes. Hand the chip to the next athlete on the Live screen between runs; earlier runs stay with whoever ran them. A team has up to ${LIMITS.teamSize} athletes, and none of them needs a chip of their own.`,
      },
    ],
  },
  {
    title: 'Receiver and watch',
    icon: 'bluetooth',
    entries: [
      {
        question: 'Why is my receiver not found?',
        answer:
          'Check that it is switched on, charged and near you, that no other phone is connected to it, and that Bluetooth is on and allowed for Lapbeam. Android 11 and older find nothing unless Location is on and allowed too. Lapbeam never looks up where you are.',
      },
      {
        question: 'What happens if the connection drops?',
        answer:
          'Keep running. The receiver holds its latest passes, and Lapbeam reconnects and fetches them. Wait for the banner to go before you press Stop. Leave the receiver on: switching it off loses the passes that it has not sent.',
      },
      {
        question: 'Can I lock my phone during a session?',
        answer:
          'Yes, the phone app keeps recording with the screen off. If it is closed, open it again: the session carries on and catches up with the receiver. In a browser, keep the tab open, and press Reconnect after a reload.',
      },
      {
        question: 'Can I time a session in a browser?',
        answer:
          'Yes, in Chrome or Edge on Windows, macOS and Android. Safari, Firefox and the browsers on an iPhone or iPad have no Bluetooth. There you can do everything except timing.',
      },
      {
        question: 'How do I see times on my watch?',
        answer:
          'Install Lapbeam on a Wear OS watch that is paired with your Android phone, and open it during a session. It shows the latest lap and the best time. There is no app for the Apple Watch.',
      },
    ],
  },
  {
    title: 'Your workouts',
    icon: 'calendar-month-outline',
    entries: [
      {
        question: 'Does Lapbeam work offline?',
        answer:
          'Yes. Timing needs only Bluetooth, and every time is saved on this device as it arrives. With an account, your workouts sync once you have internet again. After one visit, the web app opens offline too.',
      },
      {
        question: 'How do I export a workout?',
        answer:
          'Open the workout and export it as a PDF to print, or as a CSV file for Excel and other spreadsheets. Both use your units and time format, and leave out excluded laps.',
      },
      {
        question: 'Can I import athletes or old workouts?',
        answer:
          'Yes, under Library. Lapbeam reads a roster saved as CSV, with a column for names and, if you like, chip, team and maximum heart rate. It also reads a MyFreelap CSV export. You see what will be added before anything is saved.',
      },
      {
        question: 'Does editing an exercise change past workouts?',
        answer:
          'No. Each workout keeps its own copy of the exercise, the names and the chips, so you can edit or delete them in the Library. A session that is running keeps its copy too.',
      },
      {
        question: 'How long can a session be?',
        answer: `There is no time limit. One workout holds up to ${formatCount(LIMITS.detections)} passes.`,
      },
    ],
  },
  {
    title: 'Account and sharing',
    icon: 'account-outline',
    entries: [
      {
        question: 'Do I need an account, and what does it cost?',
        answer:
          'Lapbeam is free, and timing needs no account. Without one, your data is only on this device, and is lost if you remove the app or clear the browser’s data. It is not in an iCloud backup either. An account adds a backup, sync and sharing. When you sign in, you can take your workouts along.',
      },
      {
        question: 'Why is there a “(copy)” of something?',
        answer:
          'It was changed on two devices before they could sync. Lapbeam keeps both sides of such a conflict: the version in your account, and the other as a copy. Keep the original, which has the chip, teams and history. Make your changes again there, then delete the copy.',
      },
      {
        question: 'How does sharing work?',
        answer:
          'Press Share on a workout or an exercise, and enter the e-mail address of the other person’s account. They accept it in their Shared inbox, under Library, and get their own copy. Chip IDs are never shared, and heart rates only if you choose.',
      },
      {
        question: 'Why was I not notified of a share?',
        answer:
          'Lapbeam looks for shares only while it is open and no session is running, so you may hear of one later. If it is still missing, check that it was sent to the address that you sign in with.',
      },
      {
        question: 'Where is my data after I sign out?',
        answer:
          'It stays on this device, out of sight until you sign in again. Whoever signs in next sees none of it. If you have forgotten your password, reset it from the Sign in screen.',
      },
      {
        question: 'How do I download my data or delete my account?',
        answer:
          'Both are under Settings, Account. Deleting your account cannot be undone. Copies that other people have accepted stay theirs.',
      },
    ],
  },
];
