import type {Sport} from '../../../domain/model';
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
