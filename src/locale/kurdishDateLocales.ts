// dayjs has no Kurmanji, and its `ku` is Sorani with the Kurdish solar month names.

export const KURMANJI_DATE_LOCALE: ILocale = {
  name: 'ku',
  weekStart: 1,
  weekdays: ['Yekşem', 'Duşem', 'Sêşem', 'Çarşem', 'Pêncşem', 'În', 'Şemî'],
  months: [
    'Rêbendan',
    'Sibat',
    'Adar',
    'Nîsan',
    'Gulan',
    'Hezîran',
    'Tîrmeh',
    'Tebax',
    'Îlon',
    'Cotmeh',
    'Mijdar',
    'Berfanbar',
  ],
  formats: {},
  relativeTime: {},
};

export const SORANI_DATE_LOCALE: ILocale = {
  name: 'ckb',
  weekStart: 6,
  weekdays: ['یەکشەممە', 'دووشەممە', 'سێشەممە', 'چوارشەممە', 'پێنجشەممە', 'هەینی', 'شەممە'],
  months: [
    'کانوونی دووەم',
    'شوبات',
    'ئازار',
    'نیسان',
    'ئایار',
    'حوزەیران',
    'تەمووز',
    'ئاب',
    'ئەیلوول',
    'تشرینی یەکەم',
    'تشرینی دووەم',
    'کانوونی یەکەم',
  ],
  formats: {},
  relativeTime: {},
};
