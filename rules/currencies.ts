/** ISO 4217 codes by their number of decimals. `Intl` differs between phones, so it is not asked. */
const CODES_BY_DECIMALS: Record<number, string> = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2:
    'AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD ' +
    'CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ ' +
    'GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL ' +
    'MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR ' +
    'PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TOP ' +
    'TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG',
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DECIMALS = new Map(
  Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(' ').map((code): [string, number] => [code, Number(decimals)]),
  ),
);

export const CURRENCIES: string[] = [...DECIMALS.keys()].sort();

const COMMON =
  'USD EUR GBP CAD AUD JPY CNY INR CHF BRL MXN NZD SGD HKD SEK NOK DKK PLN KRW TRY RUB ZAR';

/** The order in which currencies are offered. */
export const COMMON_FIRST: string[] = [...new Set([...COMMON.split(' '), ...CURRENCIES])];

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code);
}

export function decimalsOf(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

const EURO_REGIONS =
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK';
const OTHER_SHARED: Record<string, string> = {
  CHF: 'LI',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
};

/** A national currency's code starts with its country's. Anywhere else, the US dollar. */
export function currencyOfRegion(region: string | null | undefined): string {
  if (region?.length !== 2) return 'USD';
  const shared = Object.entries({ EUR: EURO_REGIONS, ...OTHER_SHARED }).find(([, regions]) =>
    regions.split(' ').includes(region),
  );
  return shared?.[0] ?? CURRENCIES.find((code) => code.startsWith(region)) ?? 'USD';
}
