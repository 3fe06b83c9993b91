import { classifyAddressInput } from '../../../src/features/ipLookup/ipAddress';
import {
  INVALID_ADDRESSES,
  LEADING_ZERO_ADDRESSES,
  PRIVATE_ADDRESSES,
  PUBLIC_ADDRESSES,
} from '../../../test/ipLookupRecords';

test.each(PRIVATE_ADDRESSES)('classifies %j as private', text => {
  expect(classifyAddressInput(text)).toEqual({ kind: 'private' });
});

test.each(PUBLIC_ADDRESSES)(
  'parses %j as the public address %s',
  (text, address) => {
    expect(classifyAddressInput(text)).toEqual({ kind: 'public', address });
  },
);

test.each(INVALID_ADDRESSES)('rejects %j', text => {
  expect(classifyAddressInput(text)).toEqual({ kind: 'invalid' });
});

test.each(LEADING_ZERO_ADDRESSES)(
  'rejects %j, which could be octal or decimal',
  text => {
    expect(classifyAddressInput(text)).toEqual({ kind: 'leadingZero' });
  },
);

test.each(['', '  '])('treats %j as the user’s own address', text => {
  expect(classifyAddressInput(text)).toEqual({ kind: 'own' });
});
