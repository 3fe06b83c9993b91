const DEBUG_SERVER_ADDRESS = 'http://localhost:8000';

function readServerAddress(isRelease) {
  const address =
    process.env.MYNAH_API_URL || (isRelease ? '' : DEBUG_SERVER_ADDRESS);
  const protocols = isRelease ? ['https:'] : ['http:', 'https:'];
  const url = URL.parse(address);
  if (!url || !protocols.includes(url.protocol)) {
    throw new Error(
      `MYNAH_API_URL must be an ${protocols.join(' or ')} URL in a ${isRelease ? 'release' : 'debug'} build, received "${address}"`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/**
 * Babel plugin that replaces `__MYNAH_API_URL__` with the MYNAH_API_URL build setting.
 * An invalid setting fails the bundling, so it cannot reach a phone.
 */
module.exports = function inlineServerAddress(babel) {
  const isRelease = !babel.env(['development', 'test']);
  return {
    name: 'inline-server-address',
    visitor: {
      ReferencedIdentifier(path) {
        if (path.node.name === '__MYNAH_API_URL__') {
          const address = readServerAddress(isRelease);
          path.replaceWith(babel.types.stringLiteral(address));
        }
      },
    },
  };
};
