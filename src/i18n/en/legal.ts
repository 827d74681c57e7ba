import type { legal as japanese } from '../ja/legal';

export const legal: typeof japanese = {
  privacy: {
    title: 'Disclaimer and privacy',
    sections: {
      accuracy: {
        title: 'Always check the actual label',
        body: 'Text can be misread or missed, so a product may contain something that the result does not show. Where labelling is only recommended, an allergen may not be on the label at all.',
      },
      medical: {
        title: 'No medical advice',
        body: "This app reports what a label and public bodies' documents say. It does not judge whether a food can be eaten. Ask a doctor before making decisions about allergies or health.",
      },
      onDevice: {
        title: 'Photos and text stay on this phone',
        body: 'Reading and matching happen on this phone. Photos, history and family profiles are stored only here and are left out of cloud backups. Location data is removed from photos. Deleting the app deletes all of them.',
      },
      aiRead: {
        title: 'When you use AI read',
        body: "The crop you confirmed and the dictionary version go to this app's server, which passes the crop to {{aiProviderName}} and stores nothing. {{aiProviderName}} may keep the image for a time under its own terms, for example to monitor abuse.",
      },
      report: {
        title: 'When you report a label',
        body: "The crop and text you reviewed, and the dictionary version, are sent anonymously. They are used only to improve reading and deleted within 90 days. This app's server records no IP address or device details.",
      },
      analytics: {
        title: 'Anonymous usage data',
        body: 'The app sends which features were used and when, their outcomes and counts, the type and location of a crash, the app version and the operating system. It never includes photos, label text, names, weights, avoid lists or a device identifier. You can turn it off in Settings at any time.',
      },
      recognizer: {
        title: 'Text recognition (Google ML Kit)',
        body: "Photos and text are not sent to Google. ML Kit does send Google the phone's model and OS, app details, processing times, image format and size, error codes and a per-installation identifier. Turning off anonymous usage data does not stop this.",
      },
      external: {
        title: 'Purchases and source links',
        body: 'Purchases, and checks of their status, go directly to the App Store or Google Play. This app never receives your payment details. Opening a link connects to that site.',
      },
      tracking: {
        title: 'No ads, no account',
        body: 'The app shows no ads and does not read the advertising identifier. Allowing or declining tracking changes neither its features nor what it sends.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      service: {
        title: 'About this app',
        body: 'Label Mikke gives reference information for reading food labels. It does not guarantee that a result or the dictionary is accurate or current. Always check the actual label when you choose a product.',
      },
      freePlan: {
        title: 'Free plan',
        body: 'You get 3 scans to start with, plus 1 every day. Re-reading, editing, history and the dictionary do not count.',
      },
      subscription: {
        title: 'Premium',
        body: 'A monthly or yearly subscription for unlimited scans. The price is shown before you buy and is charged to your App Store or Google Play account. With a free trial, the first payment is due when the trial ends.',
      },
      cancellation: {
        title: 'Renewal and cancellation',
        body: "It renews automatically unless you cancel at least 24 hours before the period ends. You can cancel at any time on the store's subscription page. Deleting the app does not cancel it. Refunds follow each store's rules.",
      },
      submissions: {
        title: 'Images you send',
        body: 'Use AI read and reports only for images of food labels. Reports are used only to improve reading. These two features may be unavailable for a while, for example when demand is high.',
      },
    },
  },
  sources: {
    title: 'Sources and licences',
    introduction:
      'This app compiled and adapted its dictionary from the names, figures and facts in these sources. The bodies below did not write or review it. Each card links to its own sources.',
    dictionary: 'Dictionary sources',
    software: 'Font and software',
    credits: {
      egov: {
        name: 'e-Gov Law Search (Digital Agency)',
        detail: 'Food Sanitation Act regulation, Food Labelling Standards',
      },
      caa: { name: 'Consumer Affairs Agency', detail: 'Additive and allergen labelling' },
      mhlw: {
        name: 'Ministry of Health, Labour and Welfare',
        detail: 'List of existing additives, honey and infants',
      },
      fscj: { name: 'Food Safety Commission of Japan', detail: 'Risk assessments' },
      tokyo: { name: 'Tokyo Metropolitan Government', detail: 'Overviews of additives by use' },
      jecfa: {
        name: 'Joint FAO/WHO Expert Committee on Food Additives',
        detail: "WHO's JECFA database",
      },
      efsa: { name: 'European Food Safety Authority', detail: 'EFSA OpenFoodTox (CC BY 4.0)' },
      eurLex: { name: 'EUR-Lex', detail: 'EU additive specifications (© European Union)' },
      fda: { name: 'US Food and Drug Administration', detail: 'Uses of additives' },
    },
  },
};
