import { getErrorMessage } from '../../api/errors';
import { showToast } from '../../components/Toast';
import { useServices } from '../../context/ServicesContext';

/** Opens a URL in another app, or a path of the service's own website. */
export function useOpenLink() {
  const { apiUrl, links } = useServices();
  return (link: string) => {
    links
      .openUrl(link.startsWith('/') ? `${apiUrl}${link}` : link)
      .catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  };
}
