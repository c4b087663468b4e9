import {countOf} from '../../../domain/format';
import {LIMITS, type Settings} from '../../../domain/model';
import type {Option} from '../../components';
import type {IconName} from '../../utils';

export interface Preference<Value> {
  title: string;
  icon: IconName;
  description: string;
  options: Option<Value>[];
}

export type PreferenceName =
  | 'timeFormat'
  | 'distanceUnit'
  | 'speedUnit'
  | 'fullScreenTiles'
  | 'fullScreenMetric'
  | 'theme';

export const PREFERENCES: {
  [Name in PreferenceName]: Preference<Settings[Name]>;
} = {
  timeFormat: {
    title: 'Time format',
    icon: 'timer-outline',
    description: 'How times are written, on screen and in exports.',
    options: [
      {value: 'ss.hh', label: 'ss.hh', detail: 'Seconds, like 72.34'},
      {
        value: 'mm:ss.hh',
        label: 'mm:ss.hh',
        detail: 'Minutes and seconds, like 01:12.34',
      },
    ],
  },
  distanceUnit: {
    title: 'Distance',
    icon: 'ruler',
    description: 'The unit in which you type and read distances.',
    options: [
      {value: 'm', label: 'Metres'},
      {value: 'km', label: 'Kilometres'},
      {value: 'yd', label: 'Yards'},
      {value: 'mi', label: 'Miles'},
    ],
  },
  speedUnit: {
    title: 'Speed',
    icon: 'speedometer',
    description: 'Speed is shown for exercises that have a distance.',
    options: [
      {value: 'm/s', label: 'm/s', detail: 'Metres per second'},
      {value: 'km/h', label: 'km/h', detail: 'Kilometres per hour'},
      {value: 'mph', label: 'mph', detail: 'Miles per hour'},
      {
        value: 'min/km',
        label: 'min/km',
        detail: 'Pace, in minutes per kilometre',
      },
    ],
  },
  fullScreenTiles: {
    title: 'Full screen',
    icon: 'view-agenda-outline',
    description:
      'How many athletes full screen shows at once. Fewer tiles give larger digits.',
    options: Array.from({length: LIMITS.fullScreenTiles}, (_, index) => ({
      value: index + 1,
      label: countOf(index + 1, 'tile'),
    })),
  },
  fullScreenMetric: {
    title: 'Tile metric',
    icon: 'numeric',
    description: 'The figure that each tile shows in full screen.',
    options: [
      {value: 'time', label: 'Time'},
      {value: 'speed', label: 'Speed'},
    ],
  },
  theme: {
    title: 'Theme',
    icon: 'theme-light-dark',
    description: 'System follows the setting of this device.',
    options: [
      {value: 'system', label: 'System'},
      {value: 'light', label: 'Light'},
      {value: 'dark', label: 'Dark'},
    ],
  },
};
