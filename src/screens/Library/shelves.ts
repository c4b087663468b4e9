import type {RecordKind} from '../../../domain/model';

export type LibraryKind = Exclude<RecordKind, 'workout'>;

export const LIBRARY_KINDS = ['exercise', 'team', 'athlete'] as const;

export const SHELVES = {
  exercise: {
    shelf: 'exercises',
    title: 'Exercises',
    icon: 'flag-checkered',
    whenEmpty:
      'Lay out a course of your own, or start a session with a ready exercise and it appears here.',
    onDelete: 'Past workouts keep their times and their course.',
  },
  team: {
    shelf: 'teams',
    title: 'Teams',
    icon: 'account-group',
    whenEmpty:
      'Make a team to time several athletes at once, or import your roster.',
    onDelete:
      'Its athletes stay in your library, and past workouts do not change.',
  },
  athlete: {
    shelf: 'athletes',
    title: 'Athletes',
    icon: 'account-outline',
    whenEmpty:
      'Add each athlete with their chip, or import your roster from a spreadsheet.',
    onDelete:
      'They leave their teams, and their progress page goes. Past workouts keep their times.',
  },
} as const;
