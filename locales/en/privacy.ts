export const privacy = {
  title: 'Privacy notice',
  summary:
    'Your receipts stay on your devices and on the Capazo server that you sign in to. There are no adverts, no trackers and no outside AI service.',
  topics: {
    who: {
      title: 'Who holds your data',
      text: 'Whoever runs that server, which may be you. They can reach what it stores, and they are the one to ask about it. Your data is used on the basis of the consent that you give when you create an account.',
    },
    kept: {
      title: 'What is kept',
      text: 'Your email address, a hash of your password, your settings, your receipt photos and what was read from them, your corrections, badges and notifications. Location data is removed from photos.',
    },
    use: {
      title: 'What it is used for',
      text: 'Only to read your receipts and show you your history, charts and prices. Photos open through private links that expire within minutes. Your address gets mail only when a password reset is asked for, through the server’s mail provider.',
    },
    crashes: {
      title: 'Crash reports',
      text: 'A phone app built with crash reporting sends errors to Google’s Firebase Crashlytics, with technical details of the device and your account’s random id, but not your address or receipts. The web app sends none.',
    },
    rights: {
      title: 'Your rights',
      text: 'You can correct any receipt, and export everything from Settings. You can also complain to your data protection authority: the ICO in the UK, or the AEPD in Spain.',
    },
    deletion: {
      title: 'Deleting it',
      text: 'A deleted receipt’s photo is erased after 30 days. The rest is kept until you delete your account, which withdraws your consent and erases it from the server at once. A marker with no readable personal data stays, so that your other devices clear themselves. Backups older than 30 days are removed whenever a new one is made.',
    },
  },
};
