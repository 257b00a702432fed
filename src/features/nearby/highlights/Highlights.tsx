import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCityFoodlists } from '../../../api/foodlists';
import { useUnverifiedMeals, type NearbyOverview } from '../../../api/nearby';
import { useSession } from '../../../context/SessionContext';
import { SectionHeading } from '../SectionHeading';
import { CardCarousel } from './CardCarousel';
import { FavouritesRow } from './FavouritesRow';
import { OfficialListCard } from './OfficialListCard';
import { UnverifiedCard } from './UnverifiedCard';

interface HighlightsProps {
  overview: NearbyOverview;
  isFollowedByMeals: boolean;
}

/** The horizontal rows after the first meals: Local favourites or else Official lists, and a user's Check a price. */
export const Highlights = memo(function Highlights({
  overview,
  isFollowedByMeals,
}: HighlightsProps) {
  const { t } = useTranslation('nearby');
  const { user } = useSession();
  const { city } = overview;
  const hasFavourites = overview.favourites.items.length > 0;
  const { data: lists = [] } = useCityFoodlists(city.id, !hasFavourites);
  const { data: unverified = [] } = useUnverifiedMeals(overview, user !== null);
  const officialLists = lists.filter(list => list.official && !hasFavourites);
  const unverifiedMeals = unverified.flatMap(({ restaurant, meal }) =>
    meal ? { restaurant, meal, city } : [],
  );
  const isEmpty =
    !hasFavourites && officialLists.length + unverifiedMeals.length === 0;

  function renderHeading(name: 'favourites' | 'officialLists' | 'unverified') {
    return (
      <SectionHeading {...t(`sections.${name}`, { returnObjects: true })} />
    );
  }

  return (
    <View>
      {hasFavourites && (
        <>
          {renderHeading('favourites')}
          <FavouritesRow overview={overview} />
        </>
      )}
      {officialLists.length > 0 && (
        <>
          {renderHeading('officialLists')}
          <CardCarousel
            cardWidth={248}
            data={officialLists}
            keyExtractor={list => list.id}
            renderCard={list => <OfficialListCard list={list} />}
          />
        </>
      )}
      {unverifiedMeals.length > 0 && (
        <>
          {renderHeading('unverified')}
          <CardCarousel
            cardWidth={260}
            data={unverifiedMeals}
            keyExtractor={({ meal }) => meal.id}
            renderCard={summary => <UnverifiedCard {...summary} />}
          />
        </>
      )}
      {!isEmpty && isFollowedByMeals && (
        <SectionHeading title={t('sections.moreCheapEats')} />
      )}
    </View>
  );
});
