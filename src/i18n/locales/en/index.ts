import { about } from './about';
import { collection } from './collection';
import { common } from './common';
import { direction } from './direction';
import { driving } from './driving';
import { format } from './format';
import { home } from './home';
import { journal } from './journal';
import { navigation } from './navigation';
import { onboarding } from './onboarding';
import { permissions } from './permissions';
import { place } from './place';
import { placeDetail } from './placeDetail';
import { poster } from './poster';
import { saved } from './saved';
import { settings } from './settings';
import { voice } from './voice';

export const en = {
  about,
  collection,
  common,
  direction,
  driving,
  format,
  home,
  journal,
  navigation,
  onboarding,
  permissions,
  place,
  placeDetail,
  poster,
  saved,
  settings,
  voice,
};

/** Every other locale is typed against English, so a missing key fails the type check. */
export type Strings = typeof en;
