import {SPORT_LABELS} from '../../../domain/format';
import {type Sport, SPORTS} from '../../../domain/model';
import type {IconName} from '../../utils';

export const SPORT_ICONS: Record<Sport, IconName> = {
  trackAndField: 'run-fast',
  alpineSkiing: 'ski',
  crossCountrySkiing: 'ski-cross-country',
  swimming: 'swim',
  mountainBiking: 'bike',
  bmx: 'bicycle',
  cycling: 'bike-fast',
  motocross: 'motorbike',
  karting: 'go-kart',
  skating: 'skate',
  iceHockey: 'hockey-sticks',
  teamSports: 'soccer',
};

export const SPORT_OPTIONS = SPORTS.map(sport => ({
  value: sport,
  label: SPORT_LABELS[sport],
  icon: SPORT_ICONS[sport],
}));
