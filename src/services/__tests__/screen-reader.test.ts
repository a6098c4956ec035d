import { AccessibilityInfo } from 'react-native';

import { createScreenReader } from '@/services/screen-reader';

test('announce passes its text to the system', () => {
  createScreenReader().announce('Rhythm check');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Rhythm check');
});
