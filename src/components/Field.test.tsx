import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import '../i18n';
import { Field } from './Field';

test('an error is announced on iOS, which has no live regions', () => {
  render(
    <Field label="Price" error="Enter the price.">
      {null}
    </Field>,
  );

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock
      .calls,
  ).toEqual(
    Platform.OS === 'ios' ? [['Enter the price.', { queue: true }]] : [],
  );
});
