export const TIME_FORMATS = ['ss.hh', 'mm:ss.hh'] as const;
export type TimeFormat = (typeof TIME_FORMATS)[number];

export const DISTANCE_UNITS = ['m', 'km', 'yd', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const SPEED_UNITS = ['m/s', 'km/h', 'mph', 'min/km'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const TILE_METRICS = ['time', 'speed'] as const;
export type TileMetric = (typeof TILE_METRICS)[number];

/** How the user wants figures written. */
export interface Units {
  timeFormat: TimeFormat;
  distanceUnit: DistanceUnit;
  speedUnit: SpeedUnit;
}

export interface Settings extends Units {
  theme: ThemeChoice;
  fullScreenTiles: number;
  fullScreenMetric: TileMetric;
}

export const DEFAULT_SETTINGS: Settings = {
  timeFormat: 'ss.hh',
  distanceUnit: 'm',
  speedUnit: 'm/s',
  theme: 'system',
  fullScreenTiles: 4,
  fullScreenMetric: 'time',
};
