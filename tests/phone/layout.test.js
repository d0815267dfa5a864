import { layoutFaults } from '../support/nativeLayout';
import { phone } from '../support/phone';
import { PLACES, visit } from '../support/places';

const SIZES = {
  tablet: { width: 1024, height: 768 },
  'small phone': { width: 320, height: 568 },
  landscape: { width: 667, height: 375 },
};

test.each(Object.entries(PLACES))('%s fits a tablet, a small phone and a phone on its side', async (_, place) => {
  await visit(phone, place);
  for (const [name, size] of Object.entries(SIZES)) expect([name, ...(await layoutFaults(size))]).toEqual([name]);
});
