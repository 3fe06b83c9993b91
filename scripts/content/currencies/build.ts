import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../../src/i18n/languages';

/** The ISO 4217 currencies in circulation. `Intl.supportedValuesOf` also lists withdrawn ones. */
const CURRENCY_CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD
  BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP
  ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS
  INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR
  LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
  NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD
  SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD
  TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW
  ZWG
`
  .trim()
  .split(/\s+/);

function listCurrencies(language: string): { code: string; name: string }[] {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return CURRENCY_CODES.map(code => {
    const name = names.of(code) ?? code;
    return { code, name: name.charAt(0).toUpperCase() + name.slice(1) };
  }).sort((first, second) => first.name.localeCompare(second.name, language));
}

/** Writes the currency names in each interface language, because Hermes has no `Intl.DisplayNames`. */
export function buildContent(outputDirectory: string): void {
  const currenciesByLanguage = Object.fromEntries(
    LANGUAGES.map(language => [language, listCurrencies(language)]),
  );
  writeFileSync(
    path.join(outputDirectory, 'currencies.json'),
    JSON.stringify(currenciesByLanguage),
  );
}
