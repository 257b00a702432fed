import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Pick<
  EmptyStateProps,
  'isCompact' | 'style' | 'children'
> {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  onRetry,
  isRetrying,
  ...stateProps
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="antenna"
      tint="blue"
      title={title ?? t('loadFailed')}
      action={{
        title: t('retry'),
        onPress: () => onRetry(),
        isLoading: isRetrying,
      }}
      {...stateProps}
    />
  );
}
