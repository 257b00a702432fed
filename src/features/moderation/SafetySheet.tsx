import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useBlockUser } from '../../api/moderation';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SheetRow } from '../../components/SheetRow';
import { SheetScreen } from '../../components/SheetScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useRequireUser } from '../../context/useRequireUser';
import type { ReportTarget } from './ReportScreen';

/** Opens above the user's profile. */
type ProfileSubject = {
  userId: string;
  /** Absent if the profile is hidden from the viewer. */
  username?: string;
  hasPhoto?: boolean;
};

/** A price whose author the viewer reads as "a local". */
type PriceSubject = {
  mealId: string;
  priceReportId: string;
};

type Subject = ProfileSubject | PriceSubject;

function listReportTargets(subject: Subject) {
  if ('mealId' in subject) {
    const { mealId, priceReportId } = subject;
    return [
      { targetType: 'meal', targetId: mealId, priceReportId },
    ] satisfies ReportTarget[];
  }
  const targetTypes = subject.hasPhoto
    ? (['profile', 'profile_photo'] as const)
    : (['profile'] as const);
  return targetTypes.map(targetType => ({
    targetType,
    targetId: subject.userId,
  }));
}

/** Report and Block for one user. */
export function SafetySheet({ route }: StaticScreenProps<Subject>) {
  const subject = route.params;
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const block = useBlockUser(subject);
  const [isConfirming, setIsConfirming] = useState(false);
  const isProfile = 'userId' in subject;
  const knownUsername = isProfile ? subject.username : undefined;
  const username = knownUsername ?? t('block.unnamedUser');

  function blockUser() {
    block.mutate(undefined, {
      onSuccess: () => {
        showToast(t('block.done', { username }), 'info');
        navigation.dispatch(StackActions.pop(isProfile ? 2 : 1));
      },
    });
  }

  if (isConfirming) {
    return (
      <SheetScreen
        title={t('block.title', { username })}
        footer={
          <>
            {block.isError && (
              <Notice tone="danger" message={getErrorMessage(block.error)} />
            )}
            <Button
              title={t('block.confirm')}
              variant="danger"
              isLoading={block.isPending}
              onPress={blockUser}
            />
            <Button
              title={t('common:cancel')}
              variant="secondary"
              onPress={() => setIsConfirming(false)}
            />
          </>
        }
      >
        <Text color="textSecondary">{t('block.message')}</Text>
      </SheetScreen>
    );
  }

  return (
    <SheetScreen title={knownUsername ?? t('safety.unnamedTitle')}>
      {listReportTargets(subject).map(target => (
        <SheetRow
          key={target.targetType}
          icon={
            target.targetType === 'profile_photo'
              ? 'image-outline'
              : 'flag-outline'
          }
          title={t(`safety.report.${target.targetType}`)}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Report', target))
          }
        />
      ))}
      <SheetRow
        isDestructive
        icon="ban-outline"
        title={t('block.action')}
        onPress={() => requireUser(() => setIsConfirming(true), 'block')}
      />
    </SheetScreen>
  );
}
