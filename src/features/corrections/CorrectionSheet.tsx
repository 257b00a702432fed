import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { SheetScreen } from '../../components/SheetScreen';
import { Text } from '../../components/Text';
import type { CorrectionPayload } from '../../offline/queueTypes';
import { createThemedStyles, spacing } from '../../theme';
import { getCorrectionTopic } from '../prices/queue/getCorrectionTopic';
import { TOPIC_ICONS } from './topicIcons';

export function CorrectionRow(
  props: Omit<ComponentProps<typeof ListRow>, 'style'>,
) {
  const styles = useStyles();
  return <ListRow {...props} style={styles.row} />;
}

interface CorrectionSheetProps {
  /** The dish or restaurant, on one line. */
  subject: string;
  /** Each is a row that opens the form with it. */
  drafts: CorrectionPayload[];
  firstRow?: ReactNode;
}

/** The "What's wrong?" sheet. */
export function CorrectionSheet({
  subject,
  drafts,
  firstRow,
}: CorrectionSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  return (
    <SheetScreen>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          {t('title')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {subject}
        </Text>
      </View>
      <View>
        {firstRow}
        {drafts.map(draft => {
          const topic = getCorrectionTopic(draft);
          return (
            <CorrectionRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(`topics.${topic}.title`)}
              subtitle={t(`topics.${topic}.subtitle`)}
              onPress={() =>
                navigation.dispatch(
                  StackActions.replace('CorrectionForm', { draft }),
                )
              }
            />
          );
        })}
      </View>
    </SheetScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: 2 },
  row: {
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
