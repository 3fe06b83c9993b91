export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  API_PORT: 8000,
  METRO_PORT: 8081,
  PREVIEW_PORT: 8082,
  TEST_API_PORT: 8100,
  TEST_PREVIEW_PORT: 8182,
};

type PortVariable = keyof typeof DEFAULT_PORTS;

/** Returns the port in the environment variable `variable`, or its default. */
export function getPort(variable: PortVariable): number {
  const value = process.env[variable];
  const port = value ? Number(value) : DEFAULT_PORTS[variable];
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(
      `${variable} must be an integer from 1 to 65535, received "${value}"`,
    );
  }
  return port;
}

export function getOrigin(variable: PortVariable): string {
  return `http://${LOOPBACK_HOST}:${getPort(variable)}`;
}
