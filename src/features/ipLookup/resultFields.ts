import type { ApiSchema } from '../../api/apiTypes';
import countryNames from '../../generated/ipLookup/countryNames.json';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/languages';

export type IpResult = ApiSchema<'IpResult'>;

export interface ResultField {
  name: 'country' | 'region' | 'city' | 'isp' | 'timezone' | 'coordinates';
  /** Null when the server's data does not hold it. */
  value: string | null;
}

function getCountryName({ country, countryCode }: IpResult): string | null {
  const names: Record<string, string> =
    countryNames[i18n.resolvedLanguage as Language];
  return names[countryCode ?? ''] ?? country;
}

/** Uses decimal points in every language, because that is what map apps accept. */
function formatCoordinates({ lat, lon }: IpResult): string | null {
  return lat === null || lon === null ? null : `${lat}, ${lon}`;
}

export function listResultFields(result: IpResult): ResultField[] {
  return [
    { name: 'country', value: getCountryName(result) },
    { name: 'region', value: result.region },
    { name: 'city', value: result.city },
    { name: 'isp', value: result.isp },
    { name: 'timezone', value: result.timezone },
    { name: 'coordinates', value: formatCoordinates(result) },
  ];
}

/** Returns the whole result as plain text, one field a line, with the data credit. */
export function formatResultText(result: IpResult): string {
  const fieldLines = listResultFields(result).map(({ name, value }) =>
    i18n.t('ipLookup:result.line', {
      label: i18n.t(`ipLookup:fields.${name}`),
      value: value ?? i18n.t('ipLookup:result.unknown'),
    }),
  );
  return [result.query, ...fieldLines, i18n.t('ipLookup:credit.location')].join(
    '\n',
  );
}
