import { auth } from './auth';
import { common } from './common';
import { corrections } from './corrections';
import { errors } from './errors';
import { foodlists } from './foodlists';
import { menuScan } from './menuScan';
import { moderation } from './moderation';
import { nearby } from './nearby';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { prices } from './prices';
import { profile } from './profile';
import { restaurants } from './restaurants';
import { search } from './search';

export const en = {
  auth,
  common,
  corrections,
  errors,
  foodlists,
  menuScan,
  moderation,
  nearby,
  notifications,
  onboarding,
  photos,
  prices,
  profile,
  restaurants,
  search,
};
