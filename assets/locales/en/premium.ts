export const premium = {
  headline: 'Rondel Premium',
  message: 'Every health feature is free. Premium adds new ways to see and to log.',
  additions: 'What Premium adds',
  included: 'Included',
  alwaysFree: 'Reminders, the journal, lab results, export, lock and backup are always free.',
  features: {
    insights: {
      title: 'Insights',
      summary: 'Patterns and trends in what you log',
      upsellTitle: 'See what your entries show',
      upsellMessage:
        'Follow mood, pain and lab values over time with dose changes marked, and see on which days body signs tend to come. It is all worked out on this phone.',
    },
    scanning: {
      title: 'Lab scanning',
      summary: 'A photo or PDF instead of typing',
      upsellTitle: 'Scan a report instead of typing it',
      upsellMessage:
        'Take a photo or choose a PDF. It is read on this phone, and you check the values before they are saved.',
    },
    widgets: {
      title: 'Widgets',
      summary: 'Your ring, Done, mood and pain',
      upsellTitle: 'Rondel on your home screen',
      upsellMessage:
        'See your ring, tap Done, and log mood or pain without opening the app. Widgets can be detailed or discreet.',
    },
    watch: {
      title: 'Watch extras',
      summary: 'Mood, pain and your ring on your wrist',
      upsellTitle: 'Rondel on your wrist',
      upsellMessage: 'Log mood with one tap and pain with the crown, and keep your ring on the watch face.',
    },
  },
  upsell: {
    open: 'See Premium',
  },
  status: {
    active: {
      title: 'Premium is on',
      message: 'It renews every month.',
      messageWithDate: 'It renews on {{date}}.',
    },
    cancelled: {
      title: 'Premium is on, and won’t renew',
      message: 'It stays on until the end of the month you paid for.',
      messageWithDate: 'It stays on until {{date}}.',
    },
    pending: {
      title: 'Waiting for the store',
      message: 'Your payment or its approval is still open. Premium starts as soon as it goes through.',
    },
    lapsed: {
      title: 'Premium has ended',
      message: 'Everything you logged is still here, and your reminders go on as before.',
    },
  },
  subscribe: 'Subscribe for {{price}} a month',
  contactingStore: 'Asking the store',
  renewalShort: 'Renews monthly. Cancel any time.',
  storeUnreachable: 'The store can’t be reached. Check your connection and try again.',
  purchaseFailed: 'The purchase didn’t go through. Please try again.',
  purchaseUnconfirmed: 'The store hasn’t confirmed your purchase yet. Choose Restore purchase in a moment.',
  subscription: 'Subscription',
  restore: 'Restore purchase',
  restored: 'Premium is restored',
  nothingToRestore: 'This store account has no current subscription.',
  manage: 'Manage subscription',
  terms: 'Terms of use',
  privacy: 'Privacy',
  renewalTerms:
    'Your app store charges the price each month until you cancel there, at least 24 hours before the next renewal. The store learns that you subscribed, and nothing that you log.',
} as const;
