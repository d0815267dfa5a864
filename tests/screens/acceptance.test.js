import { CHECKS } from '../support/acceptance';
import { phone } from '../support/phone';

test.each(Object.entries(CHECKS))('Acceptance check %s', (_, check) => check(phone, expect));
