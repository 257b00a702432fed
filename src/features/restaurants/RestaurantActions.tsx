import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenLink } from '../../components/useOpenLink';
import { listContactLinks, type ContactLink } from '../../domain';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';

type ActionKind = 'directions' | ContactLink['kind'];

const ACTION_ICONS: Record<ActionKind, IconName> = {
  directions: 'navigate',
  call: 'call-outline',
  whatsapp: 'logo-whatsapp',
  website: 'globe-outline',
  menu: 'reader-outline',
};

/** The width of the longest title at the default text size. */
const MIN_TILE_WIDTH = 64;

interface ActionTileProps {
  kind: ActionKind;
  /** Puts the icon beside the title, for a tile that is as wide as a button. */
  isWide: boolean;
  minWidth: number;
  onPress: () => void;
}

function ActionTile({ kind, isWide, minWidth, onPress }: ActionTileProps) {
  const styles = useStyles();
  const { t } = useTranslation('restaurants');
  const isPrimary = kind === 'directions';
  const color = isPrimary ? 'textInverse' : 'primaryText';
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        isPrimary && styles.primary,
        isWide && styles.wide,
        { flexBasis: minWidth },
      ]}
    >
      <Icon name={ACTION_ICONS[kind]} color={color} />
      <Text variant={isWide ? 'bodyStrong' : 'captionStrong'} color={color}>
        {t(`actions.${kind}`)}
      </Text>
    </Touchable>
  );
}

interface RestaurantActionsProps {
  restaurant: RestaurantDetail;
  onDirectionsPress: () => void;
}

export function RestaurantActions({
  restaurant,
  onDirectionsPress,
}: RestaurantActionsProps) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const links = listContactLinks(restaurant);
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.screen;
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const fitsOneRow =
    (links.length + 1) * (minWidth + spacing.sm) - spacing.sm <= rowWidth;
  const isWide = links.length < 2 && fontScale <= MAX_BAR_FONT_SCALE;
  return (
    <View style={styles.row}>
      <ActionTile
        kind="directions"
        isWide={isWide || !fitsOneRow}
        minWidth={fitsOneRow ? minWidth : rowWidth}
        onPress={onDirectionsPress}
      />
      {links.map(({ kind, url }) => (
        <ActionTile
          key={kind}
          kind={kind}
          isWide={isWide}
          minWidth={minWidth}
          onPress={() => openLink(url)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  primary: { backgroundColor: colors.primary },
  wide: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 52,
  },
}));
