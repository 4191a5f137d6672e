import { SESSION_LIFETIME_DAYS } from './api';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export const BILLING_CONTINUES_NOTICE =
  'Deleting your account doesn’t cancel Leeward Plus. Billing continues until you cancel it in the store where you subscribed.';

const CONTACT_SECTION = {
  heading: 'Questions',
  paragraphs: ['You can reach us through the support contact on Leeward’s page in your app store.'],
};

const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy Policy',
  summary:
    'What you write in Leeward stays on your phone. There are no ads and no tracking, and we don’t sell data.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your profile, episodes, drafts, Evidence, Receipts and their photos, Permission Slips, plans, safety plan and check-ins are stored only on your phone. We never receive them, whether or not you sign in.',
        'They are left out of your phone’s cloud backup. They leave the phone only when you export, copy or share them, or transfer them directly to a new phone. Exported files aren’t encrypted, so keep them somewhere you trust.',
      ],
    },
    {
      heading: 'If you don’t sign in',
      paragraphs: [
        'Leeward doesn’t contact our server. It asks your phone’s app store for prices and for your plan. When you open an article’s source or a helpline’s website, that site’s own privacy policy applies.',
        'Leeward contains no analytics, advertising or crash-reporting service.',
      ],
    },
    {
      heading: 'If you sign in',
      paragraphs: [
        'Signing in is optional, and is only for using your plan on another phone. We store your email address, an account ID and the date the account was created.',
        'If you subscribe, we also store your plan, its status and dates, and the store’s reference for the purchase. We send that reference to the store to confirm the plan. We never see your payment details.',
        'Our email provider receives your address to deliver each code. Our server uses your IP address briefly to limit abuse, and doesn’t save it.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        `Account details are kept until you delete the account. A sign-in lasts until you sign out, or for ${SESSION_LIFETIME_DAYS} days. A scrambled record of each code request is kept for about a day to limit abuse.`,
      ],
    },
    {
      heading: 'Permissions',
      paragraphs: [
        'Reminders are created on your phone and never include your own words. Leeward reads only the photos you pick. App lock uses your phone’s own face, fingerprint or passcode check, and learns only whether it passed.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'In Settings you can export your entries, delete everything on the phone, and delete your account. You can also delete your account on the web, without the app.',
      ],
    },
    CONTACT_SECTION,
  ],
};

const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of Use',
  summary:
    'Leeward is a self-help tool. Its crisis tools are always free, and your entries belong to you.',
  sections: [
    {
      heading: 'Not medical care',
      paragraphs: [
        'Leeward is for adults. It is not a medical device, and it doesn’t diagnose, treat, cure or prevent any condition. It doesn’t replace therapy or medical care. Talk to a clinician before making decisions about your health.',
        'Nobody reads or monitors what you enter. If you are in danger or thinking about harming yourself, call your local emergency number or a crisis line.',
      ],
    },
    {
      heading: 'What is free',
      paragraphs: [
        'SOS, Breathing, Defusion, the skills, the Drawer, your safety plan, Quick Log, check-ins and crisis lines need no subscription and no account.',
      ],
    },
    {
      heading: 'Leeward Plus',
      paragraphs: [
        'Leeward Plus is a monthly or yearly subscription, billed by your phone’s app store at the price shown before you confirm. It renews automatically unless you cancel at least 24 hours before the current period ends.',
        'If you are offered a free trial, the first payment is taken when the trial ends. To avoid it, cancel at least 24 hours before then.',
      ],
    },
    {
      heading: 'Canceling',
      paragraphs: [
        'Cancel any time in your app store’s subscription settings. You keep Plus until the end of the current period. Removing the app, deleting your data or deleting your account doesn’t cancel it. Refunds follow the store’s rules.',
        'After Plus ends, you can still read, export and delete everything you saved.',
      ],
    },
    {
      heading: 'Your entries',
      paragraphs: [
        'Your entries are yours. They are stored only on your phone, so we can’t recover them if the phone is lost or the app is removed. A backup file, made in Settings, is how you keep a copy.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'An account is optional and for your own use. Anyone who can read your email can sign in to it. A purchase can be linked to one account at a time.',
      ],
    },
    {
      heading: 'What we can’t promise',
      paragraphs: [
        'Leeward is provided as it is, with no promise of a particular result. Reminders depend on your phone’s settings and may not arrive. Crisis lines and cited sources are run by others and may change. Nothing here limits the rights that the law gives you.',
      ],
    },
    CONTACT_SECTION,
  ],
};

/** Each key is the path of the public page, and the route parameter in the app. */
export const LEGAL_DOCUMENTS = new Map([
  ['privacy', PRIVACY_POLICY],
  ['terms', TERMS_OF_USE],
]);

export const ACCOUNT_DELETION_DOCUMENT: LegalDocument = {
  title: 'Delete your account',
  summary:
    'Enter the email you use for Leeward, and we’ll send a code to confirm it’s you. You can also do this in the app, under Settings, then Account.',
  sections: [
    {
      heading: 'What is deleted',
      paragraphs: [
        'Your email address, your sign-ins on every phone, and our record of your plan are deleted at once. A scrambled record of each code request is kept for about a day to limit abuse.',
      ],
    },
    { heading: 'Your subscription', paragraphs: [BILLING_CONTINUES_NOTICE] },
    {
      heading: 'Your entries',
      paragraphs: [
        'Entries were never part of your account, and they stay on your phone. To erase them, choose Delete all data in the app’s Settings, or remove the app.',
      ],
    },
  ],
};
