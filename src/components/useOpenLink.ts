import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from './Toast';

/** Returns a function that opens a URL, or a path of our own website, in another app. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { apiUrl, links } = useServices();
  return (link: string, failureMessage: string = t('linkFailed')) => {
    links
      .openUrl(link.startsWith('/') ? `${apiUrl}${link}` : link)
      .catch(() => showToast(failureMessage, 'error'));
  };
}
