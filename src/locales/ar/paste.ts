export const paste = {
  tile: 'لصق',
  title: 'اكتب أو الصق',
  empty: 'ليس في الحافظة ما يمكن قراءته.',
  field: 'نص أو رقم',
  tryOne: 'أمثلة',
  examples: {
    distance: '26 ميل إلى كم',
    height: '70 كغ إلى رطل',
    oven: '350 فهرنهايت',
    money: '10 يورو إلى دولار',
  },
  open: 'تحويل',
};
