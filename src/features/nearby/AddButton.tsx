import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRequireMember } from '../../context/useRequireMember';
import { createThemedStyles, radii, spacing } from '../../theme';

const BUTTON_SIZE = 58;

/** The space that a list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.screen;

export function AddButton() {
  const styles = useStyles();
  const { t } = useTranslation('nearby');
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (
    <Touchable
      aria-label={t('add')}
      onPress={() =>
        requireMember(() => navigation.navigate('AddSheet'), 'addPrice')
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
