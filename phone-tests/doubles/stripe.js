const PaymentSheetError = { Failed: 'Failed', Canceled: 'Canceled', Timeout: 'Timeout' };

export const CLOSED = {
  error: { code: PaymentSheetError.Canceled, message: 'The payment flow has been canceled' },
};

const failed = (message) => ({ error: { code: PaymentSheetError.Failed, message } });

/** `shopperActs(clientSecret)` plays the shopper inside the sheet, and gives the sheet's result. */
export const sheet = { provider: null, settings: null, shopperActs: async () => CLOSED };

export const library = {
  PaymentSheetError,
  initStripe: async (provider) => void (sheet.provider = provider),
  async initPaymentSheet(settings) {
    if (!sheet.provider) return failed('Stripe has not been initialized.');
    if (!settings.merchantDisplayName)
      return failed('merchantDisplayName cannot be empty or null.');
    if (settings.applePay && !sheet.provider.merchantIdentifier)
      return failed('Missing merchant identifier.');
    sheet.settings = settings;
    return {};
  },
  presentPaymentSheet: async () =>
    sheet.settings
      ? sheet.shopperActs(sheet.settings.paymentIntentClientSecret)
      : failed('No payment sheet has been initialized yet.'),
  handleURLCallback: jest.fn(async () => true),
  resetPaymentSheetCustomer: jest.fn(async () => null),
};
