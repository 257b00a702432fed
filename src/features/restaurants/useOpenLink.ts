import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';

/** Returns a function that opens a URL in another app, and says so if none can. */
export function useOpenLink() {
  const { t } = useTranslation('restaurants');
  const { links } = useServices();
  return (url: string) => {
    links.openUrl(url).catch(() => showToast(t('actions.failed'), 'error'));
  };
}
