export type TimeFormat = 'ss.hh' | 'mm:ss.hh';
export type DistanceUnit = 'm' | 'km' | 'yd' | 'mi';
export type SpeedUnit = 'm/s' | 'km/h' | 'mph' | 'min/km';
export type ThemeChoice = 'system' | 'light' | 'dark';
export type TileMetric = 'time' | 'speed';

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
