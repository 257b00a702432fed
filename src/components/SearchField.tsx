import { useTranslation } from 'react-i18next';
import { MAX_QUERY_LENGTH } from '../domain';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** A placeholder cannot wrap, and at a larger scale it is cut off. */
const MAX_QUERY_FONT_SCALE = 1.5;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField({ boxStyle, ...fieldProps }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      isLabelHidden
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_QUERY_FONT_SCALE}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            color="textMuted"
            size={20}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
      boxStyle={[styles.box, boxStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { minHeight: 48, paddingRight: 2, backgroundColor: colors.card },
}));
