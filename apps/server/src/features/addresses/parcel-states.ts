/** How the console names the last states of whatever is sent to an address. */
export const parcelStates = {
  shipped: { en: 'Shipped', fa: 'ارسال‌شده' },
  delivered: { en: 'Delivered', fa: 'تحویل‌شده' },
  cancelled: { en: 'Cancelled', fa: 'لغوشده' },
};
