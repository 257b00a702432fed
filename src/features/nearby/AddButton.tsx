import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRequireUser } from '../../context/useRequireUser';
import { createThemedStyles, radii, spacing } from '../../theme';

const BUTTON_SIZE = 58;

/** The space that a list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.screen;

export function AddButton() {
  const styles = useStyles();
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  return (
    <Touchable
      aria-label={t('add')}
      onPress={() =>
        requireUser(() => navigation.navigate('AddSheet'), 'addPrice')
      }
      style={styles.button}
    >
      <Gradient style={styles.circle}>
        <Icon name="add" size={32} color="textInverse" />
      </Gradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.screen,
  },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    ...shadows.primary,
  },
}));
