import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useFoodlist } from '../../api/foodlists';
import { useRefetchAfterRemoval } from '../../api/useRefetchAfterRemoval';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { FoodlistContent } from './FoodlistContent';
import { useSheetLayout } from './useSheetLayout';

function FoodlistSkeleton() {
  const styles = useStyles();
  const { top, offsets } = useSheetLayout();
  return (
    <View style={[styles.skeletonSheet, { marginTop: top + offsets.half }]}>
      <View style={styles.skeletonHeader}>
        <Skeleton width="65%" height={22} />
        <Skeleton width="45%" />
        <Skeleton height={MIN_TOUCH_SIZE} radius={radii.control} />
      </View>
      <ListSkeleton rowCount={4} imageSize={28} />
    </View>
  );
}

export function FoodlistScreen({
  route,
}: StaticScreenProps<{ listId: string }>) {
  const styles = useStyles();
  const { listId } = route.params;
  const { t } = useTranslation(['foodlists', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { data: list, dataUpdatedAt, error, refetch } = useFoodlist(listId);
  // A truncated link has an id that is not a UUID.
  const isNotFound =
    hasErrorCode(error, 'foodlist_not_found') ||
    hasErrorCode(error, 'invalid_input');
  useRefetchAfterRemoval(isNotFound);

  if (isNotFound || (error && !list)) {
    return (
      <>
        <ScreenHeader />
        <ScrollView contentContainerStyle={styles.failure}>
          {isNotFound ? (
            <EmptyState
              illustration="map"
              tint="blue"
              title={t('notFound.title')}
              message={t('notFound.message')}
              action={{
                title: t('notFound.action'),
                onPress: () =>
                  navigation.navigate(
                    'Tabs',
                    { screen: 'Foodlists' },
                    { pop: true },
                  ),
              }}
            />
          ) : (
            <ErrorState
              message={getErrorMessage(error)}
              onRetry={() => void refetch()}
            />
          )}
        </ScrollView>
      </>
    );
  }

  const reportList = () =>
    navigation.navigate('Report', { targetType: 'list', targetId: listId });

  return (
    <View style={styles.screen}>
      <View style={[styles.mapButtons, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="chevron-back"
          label={t('common:back')}
          variant="raised"
          onPress={() => navigation.goBack()}
        />
        {list && (
          <IconButton
            icon="flag-outline"
            size={20}
            label={t('report')}
            variant="raised"
            onPress={reportList}
          />
        )}
      </View>
      {list ? (
        <FoodlistContent key={list.id} list={list} updatedAt={dataUpdatedAt} />
      ) : (
        <FoodlistSkeleton />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.skeleton },
  failure: { flexGrow: 1 },
  mapButtons: {
    position: 'absolute',
    right: spacing.screen,
    left: spacing.screen,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  skeletonSheet: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  skeletonHeader: {
    gap: spacing.md,
    padding: spacing.screen,
    paddingTop: spacing.xl,
  },
}));
