import { darkColors } from './colors';

function createRule(featureType: string, elementType: string, color: string) {
  return { featureType, elementType, stylers: [{ color }] };
}

/** The dark theme for Google Maps, in its JSON style format. Apple Maps has its own. */
export const darkMapStyle = [
  createRule('all', 'geometry', '#2B3138'),
  createRule('all', 'labels.text.fill', darkColors.textSecondary),
  createRule('all', 'labels.text.stroke', darkColors.card),
  createRule('road', 'geometry', '#454E59'),
  createRule('poi.park', 'geometry', '#24473A'),
  createRule('water', 'geometry', '#1D3557'),
];
