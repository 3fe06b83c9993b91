import { transformFileSync } from '@babel/core';

function compileServerAddress(envName: string, address: string | undefined) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    MYNAH_API_URL: address,
  });
  return transformFileSync('src/api/serverAddress.ts', { envName })?.code;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['development', undefined, 'http://localhost:8000'],
  ['development', 'http://laptop.test:9000', 'http://laptop.test:9000'],
  ['production', 'https://mynah.test/api/', 'https://mynah.test/api'],
])('a %s build with MYNAH_API_URL=%s uses %s', (envName, address, expected) => {
  expect(compileServerAddress(envName, address)).toContain(`"${expected}"`);
});

test.each([undefined, 'http://mynah.test', 'mynah.test'])(
  'a production build fails with MYNAH_API_URL=%s',
  address => {
    expect(() => compileServerAddress('production', address)).toThrow(
      'MYNAH_API_URL must be an https: URL in a release build',
    );
  },
);
