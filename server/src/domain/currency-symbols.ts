/**
 * The narrow symbols of Unicode CLDR. Hermes on Android treats `narrowSymbol` as `symbol`,
 * which gives "CA$4.50" in Toronto and "IDR 25,000" in Jakarta.
 */
const CURRENCIES_BY_SYMBOL = {
  $: 'ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD USD UYU XCD',
  '€': 'EUR',
  '£': 'FKP GBP GIP SHP SSP SYP',
  '¥': 'CNY JPY',
  '₹': 'INR',
  '₩': 'KPW KRW',
  '֏': 'AMD',
  '₼': 'AZN',
  '৳': 'BDT',
  '₡': 'CRC',
  '₾': 'GEL',
  '₪': 'ILS',
  '៛': 'KHR',
  '₸': 'KZT',
  '₭': 'LAK',
  '₮': 'MNT',
  '₦': 'NGN',
  '₱': 'PHP',
  '₲': 'PYG',
  '₽': 'RUB',
  '฿': 'THB',
  '₺': 'TRY',
  '₴': 'UAH',
  '₫': 'VND',
  Ar: 'MGA',
  Bs: 'BOB',
  C$: 'NIO',
  CF: 'KMF',
  Db: 'STN',
  'E£': 'EGP',
  FCFA: 'XAF',
  FG: 'GNF',
  Ft: 'HUF',
  'GH₵': 'GHS',
  K: 'MMK',
  Kč: 'CZK',
  KM: 'BAM',
  kr: 'DKK ISK NOK SEK',
  Kz: 'AOA',
  L: 'HNL',
  'L£': 'LBP',
  lei: 'RON',
  P: 'BWP',
  Q: 'GTQ',
  R: 'ZAR',
  R$: 'BRL',
  RF: 'RWF',
  RM: 'MYR',
  Rp: 'IDR',
  Rs: 'LKR MUR NPR PKR',
  T$: 'TOP',
  ZK: 'ZMW',
  zł: 'PLN',
};

const SYMBOLS = new Map(
  Object.entries(CURRENCIES_BY_SYMBOL).flatMap(([symbol, currencies]) =>
    currencies.split(' ').map(currency => [currency, symbol] as const),
  ),
);

/** Returns the ISO 4217 code `currency` itself if it has no symbol. */
export function getCurrencySymbol(currency: string): string {
  return SYMBOLS.get(currency) ?? currency;
}
