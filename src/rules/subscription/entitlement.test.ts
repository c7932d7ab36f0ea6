import { aPhoto } from '../../../test/builders';
import {
  isEntitled,
  needsSubscription,
  subscriptionState,
  yearlySaving,
} from './entitlement';

/** 08:30 on 7 May in Japan. */
const paidUntil = '2027-05-06T23:30:00.000Z';
const END = Date.parse('2027-05-08T00:00:00+09:00');

test.each([
  [null, END, 'free', false],
  ['active', END - 1, 'active', true],
  ['active', END + 1e10, 'active', true],
  ['cancelled', END - 1, 'cancelled', true],
  ['cancelled', END, 'lapsed', false],
  ['lapsed', END - 1e10, 'lapsed', false],
])('told %s, at %d the fan is %s', (status, now, state, entitled) => {
  const entitlement = status && { plan: 'monthly', status, paidUntil };
  expect(subscriptionState(entitlement, now)).toBe(state);
  expect(isEntitled(entitlement, now)).toBe(entitled);
});

test.each([
  ['', 'a', false],
  ['a', 'b', false],
  ['a', 'ab', true],
  ['abcde', 'edcba', false],
  ['abcde', 'bd', false],
  ['abcde', 'abcdf', true],
  ['abcde', 'f', false],
])(
  'going from photos "%s" to "%s" needs a subscription: %s',
  (owned, next, needed) => {
    const photos = [...next].map(id => aPhoto({ id }));
    expect(needsSubscription(photos, [...owned])).toBe(needed);
  },
);

test.each([
  [300, 2400, 33],
  [300, 2380, 33],
  [300, 3600, null],
  [300, 4000, null],
])(
  '%d a month against %d a year saves %s percent',
  (monthly, yearly, saved) => {
    expect(
      yearlySaving([
        { plan: 'monthly', price: monthly },
        { plan: 'yearly', price: yearly },
      ]),
    ).toBe(saved);
  },
);
