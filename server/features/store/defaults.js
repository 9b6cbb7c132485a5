/** @type {import('../../rules/shapes/store.js').StoreSettings} */
export const DEFAULT_SETTINGS = {
  name: 'Craft Supply',
  accent: '#a3245c',
  contactEmail: '',
  contactPhone: '',
  returnAddress: '',
  timeZone: 'America/Chicago',
  deliveryEstimate: '3–7 business days',
  autoDeliverDays: 10,
  lowStockAt: 5,
  shipsToTerritories: false,
  shipsToMilitary: false,
  returnsPolicy: [
    'You can cancel an order from its page until we start packing it.',
    'If something arrives damaged or is not what you ordered, write to us from Contact us. Refunds go back to the card that you paid with.',
  ].join('\n\n'),
  privacyPolicy: [
    'We keep your name, email address, shipping addresses, orders, lists, reviews and messages, and use them to run your account and fill your orders. We do not sell them.',
    'Card details go straight to our payment processor, Stripe, and never reach us. Your address goes to the carrier that delivers your order. If you allow notifications, a token for your device goes to Firebase Cloud Messaging. Crash reports, which hold no personal details, may go to Sentry.',
    'You can delete your account at any time from the Account tab, in the app or on our website. That removes everything above except your orders, which we keep for tax records.',
  ].join('\n\n'),
  terms: [
    'Prices are in US dollars. An order is accepted once it is paid. Colors on a screen are approximate.',
    'Reviews, photos and messages must be your own and about our products or service. We do not tolerate abusive, discriminatory or false content, and remove it whatever its rating. You can report a review and block its author.',
  ].join('\n\n'),
};
