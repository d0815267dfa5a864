import { Dimensions } from 'react-native';

import { layoutFaults } from '../support/nativeLayout';
import { phone } from '../support/phone';
import { PLACES, visit } from '../support/places';

// A file of its own, because the theme reads the text size once, as it loads.
beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

test.each(Object.entries(PLACES))('%s fits a small phone with 200%% text', async (_, place) => {
  await visit(phone, place);
  expect(await layoutFaults({ width: 320, height: 568 })).toEqual([]);
});
