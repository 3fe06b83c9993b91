/** The `fs` export of react-native-blob-util. */
export const fs = {
  dirs: { DocumentDir: '/data/files', CacheDir: '/data/cache' },
  cp: jest.fn(),
  df: jest.fn(),
  exists: jest.fn(),
  isDir: jest.fn(),
  ls: jest.fn(),
  mkdir: jest.fn(),
  mv: jest.fn(),
  hash: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
};

export function mockExistingPaths(...paths: string[]) {
  fs.exists.mockImplementation(async path => paths.includes(path));
}
