import CURRENCY_CODES from '@/constants/currency-codes.json';

/** The currencies that people write with each symbol or abbreviation, which is in lower case. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'ARS AUD BBD BMD BND BRL BSD BZD CAD CLP COP CUP CVE DOP FJD GYD HKD JMD KYD LRD MOP MXN NAD NIO NZD SBD SGD SRD TOP TTD TWD USD UYU WST XCD',
    r$: 'BRL',
    rd$: 'DOP',
    nt$: 'TWD',
    ec$: 'XCD',
    '£': 'EGP FKP GBP GIP LBP SHP SSP SYP',
    '¥': 'CNY JPY',
    '€': 'EUR',
    '₹': 'INR',
    '₩': 'KPW KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '₱': 'PHP',
    '฿': 'THB',
    '₦': 'NGN',
    '₵': 'GHS',
    '₡': 'CRC',
    '₲': 'PYG',
    '₸': 'KZT',
    '₾': 'GEL',
    '₼': 'AZN',
    '₮': 'MNT',
    '₭': 'LAK',
    '֏': 'AMD',
    '؋': 'AFN',
    '৳': 'BDT',
    '៛': 'KHR',
    '﷼': 'IRR OMR QAR SAR YER',
    kr: 'DKK ISK NOK SEK',
    zł: 'PLN',
    kč: 'CZK',
    ft: 'HUF',
    lei: 'MDL RON',
    rs: 'INR LKR MUR NPR PKR SCR',
    rp: 'IDR',
    rm: 'MYR',
    rmb: 'CNY',
    r: 'ZAR',
    fr: 'BIF CDF CHF DJF GNF KMF RWF XAF XOF XPF',
    tl: 'TRY',
    руб: 'BYN RUB',
    грн: 'UAH',
    円: 'JPY',
    元: 'CNY HKD MOP TWD',
    원: 'KPW KRW',
  }).map(([symbol, codes]) => [symbol.normalize('NFKC'), codes.split(' ')]),
);

/** Returns the codes that `marker`, such as `€`, `US$`, `kr` or `eur`, can stand for. */
export function listMarkerCurrencies(marker: string): string[] {
  const symbol = marker.normalize('NFKC').toLowerCase();
  if (CURRENCY_CODES.includes(symbol.toUpperCase())) return [symbol.toUpperCase()];
  const [, countryPrefix = '', sign = ''] = /^([a-z]{1,3}) ?(\p{Sc})$/u.exec(symbol) ?? [];
  return (
    CURRENCIES_BY_SYMBOL.get(symbol) ??
    CURRENCIES_BY_SYMBOL.get(sign)?.filter((code) =>
      code.startsWith(countryPrefix.toUpperCase()),
    ) ??
    []
  );
}
