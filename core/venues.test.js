import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressOf, findVenueLink } from './venues.js';

test('a link is found in what a maps app shares, and nothing else is taken for one', () => {
  const link = 'https://maps.app.goo.gl/Ab1?g_st=ic';
  for (const pasted of [link, ` Mill Park\n${link} `, 'maps.app.goo.gl/Ab1?g_st=ic']) {
    assert.equal(findVenueLink(pasted), link);
  }
  for (const pasted of ['', 'Mill Park', '51.5/0.1', 'St.Mary', 'https://a.example@b.example']) {
    assert.equal(findVenueLink(pasted), null, pasted);
  }
});

test('an address has its town, without the hint that tells namesakes apart', () => {
  const venue = { venueLabel: '1 High St', venueTown: 'Newport (near Telford), England' };
  assert.equal(addressOf(venue), '1 High St, Newport, England');
});
