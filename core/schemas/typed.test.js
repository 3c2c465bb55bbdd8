import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeEntry, email, profileChanges } from './accounts.js';
import { discountCode } from './market.js';

const profileWith = (fields) => profileChanges.safeParse(fields);

test('a name loses the invisible marks of a paste, and keeps the joiners that it needs', () => {
  const nameOf = (displayName) => profileWith({ displayName }).data?.displayName;
  assert.equal(nameOf('\u202aZoë\u001b \u200b\tMüller\u202c'), 'Zoë Müller');
  for (const name of ['👩‍👩‍👧', 'علی\u200cرضا']) assert.equal(nameOf(name), name);
  for (const name of ['\u200b \u200b', 'Bo\0']) assert.equal(nameOf(name), undefined);
});

test('codes and addresses are read from a full-width keyboard, or a paste', () => {
  assert.deepEqual(
    codeEntry.parse({ email: '\u202aＳam＠example.com\u202c', code: '１２３ ４５６' }),
    {
      email: 'sam@example.com',
      code: '123456',
    },
  );
  assert.equal(discountCode.parse('ｓａｖｅ２５\u200b'), 'SAVE25');
});

test('an address that nobody typed never becomes another that looks like it', () => {
  const kelvinSign = '\u212a';
  for (const lookalike of ['ｓam@example.com', `${kelvinSign}im@example.com`]) {
    assert.equal(email.safeParse(lookalike).success, false);
  }
});

test('a picture’s address stays inside the uploads', () => {
  assert.equal(profileWith({ photoUrl: '/uploads/-a.jpg' }).success, true);
  assert.equal(profileWith({ photoUrl: '/uploads/..' }).success, false);
});
