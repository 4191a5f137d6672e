import type { CrisisRegion } from '@/types/crisis';

export const HELPLINE_DIRECTORY = { name: 'Find A Helpline', url: 'https://findahelpline.com/' };

/** The user-assigned ISO 3166 code that a profile stores for a region with no listed line. */
export const UNLISTED_REGION_CODE = 'ZZ';

/** docs/content.md gives the sources. Check every number again before a store release. */
export const CRISIS_REGIONS: CrisisRegion[] = [
  {
    code: 'AU',
    name: 'Australia',
    emergencyNumber: '000',
    lines: [
      {
        name: 'Lifeline',
        hours: 'Open 24 hours',
        url: 'https://www.lifeline.org.au',
        contacts: [
          { channel: 'call', number: '13 11 14' },
          { channel: 'text', number: '0477 13 11 14' },
        ],
      },
      {
        name: 'Suicide Call Back Service',
        hours: 'Open 24 hours',
        url: 'https://www.suicidecallbackservice.org.au/phone-and-online-counselling/',
        contacts: [{ channel: 'call', number: '1300 659 467' }],
      },
    ],
  },
  {
    code: 'AT',
    name: 'Austria',
    emergencyNumber: '112',
    lines: [
      {
        name: 'TelefonSeelsorge',
        hours: 'Open 24 hours',
        url: 'https://www.telefonseelsorge.at/home',
        contacts: [{ channel: 'call', number: '142' }],
      },
    ],
  },
  {
    code: 'BE',
    name: 'Belgium',
    emergencyNumber: '112',
    lines: [
      {
        name: 'Zelfmoordlijn 1813 (Dutch)',
        hours: 'Open 24 hours',
        url: 'http://www.zelfmoord1813.be',
        contacts: [{ channel: 'call', number: '1813' }],
      },
      {
        name: 'Centre de Prévention du Suicide (French)',
        hours: 'Open 24 hours',
        url: 'https://www.preventionsuicide.be',
        contacts: [{ channel: 'call', number: '0800 32 123' }],
      },
    ],
  },
  {
    code: 'BR',
    name: 'Brazil',
    emergencyNumber: '192',
    lines: [
      {
        name: 'CVV, Centro de Valorização da Vida',
        hours: 'Open 24 hours',
        url: 'https://www.cvv.org.br/',
        contacts: [{ channel: 'call', number: '188' }],
      },
    ],
  },
  {
    code: 'CA',
    name: 'Canada',
    emergencyNumber: '911',
    lines: [
      {
        name: '9-8-8: Suicide Crisis Helpline',
        hours: 'Open 24 hours',
        url: 'https://988.ca/',
        contacts: [
          { channel: 'call', number: '988' },
          { channel: 'text', number: '988' },
        ],
      },
    ],
  },
  {
    code: 'DK',
    name: 'Denmark',
    emergencyNumber: '112',
    lines: [
      {
        name: 'Livslinien',
        hours: 'Daily, at least 11:00–04:00',
        url: 'https://www.livslinien.dk',
        contacts: [{ channel: 'call', number: '70 201 201' }],
      },
    ],
  },
  {
    code: 'FR',
    name: 'France',
    emergencyNumber: '112',
    lines: [
      {
        name: '3114, numéro national de prévention du suicide',
        hours: 'Open 24 hours',
        url: 'https://3114.fr/',
        contacts: [{ channel: 'call', number: '3114' }],
      },
      {
        name: 'S.O.S Amitié',
        hours: 'Open 24 hours',
        url: 'https://www.sosamitie.org/',
        contacts: [{ channel: 'call', number: '09 72 39 40 50' }],
      },
    ],
  },
  {
    code: 'DE',
    name: 'Germany',
    emergencyNumber: '112',
    lines: [
      {
        name: 'TelefonSeelsorge',
        hours: 'Open 24 hours',
        url: 'https://www.telefonseelsorge.de/',
        contacts: [{ channel: 'call', number: '0800 111 0 111' }],
      },
      {
        name: 'TelefonSeelsorge (second number)',
        hours: 'Open 24 hours',
        url: 'https://www.telefonseelsorge.de/',
        contacts: [{ channel: 'call', number: '0800 111 0 222' }],
      },
    ],
  },
  {
    code: 'IN',
    name: 'India',
    emergencyNumber: '112',
    lines: [
      {
        name: 'Tele MANAS',
        hours: 'Open 24 hours',
        url: 'https://telemanas.mohfw.gov.in/home',
        contacts: [{ channel: 'call', number: '14416' }],
      },
      {
        name: 'Vandrevala Foundation',
        hours: 'Open 24 hours',
        url: 'https://www.vandrevalafoundation.com/free-counseling',
        contacts: [{ channel: 'call', number: '+91 9999 666 555' }],
      },
    ],
  },
  {
    code: 'IE',
    name: 'Ireland',
    emergencyNumber: '112',
    lines: [
      {
        name: 'Samaritans',
        hours: 'Open 24 hours',
        url: 'https://www.samaritans.ie',
        contacts: [{ channel: 'call', number: '116 123' }],
      },
      {
        name: 'Pieta',
        hours: 'Open 24 hours',
        url: 'https://www.pieta.ie/how-we-can-help/helpline/',
        contacts: [{ channel: 'call', number: '1800 247 247' }],
      },
      {
        name: 'Text About It',
        hours: 'Open 24 hours',
        url: 'https://www.textaboutit.ie/',
        contacts: [{ channel: 'text', number: '50808', keyword: 'HELLO' }],
      },
    ],
  },
  {
    code: 'IT',
    name: 'Italy',
    emergencyNumber: '112',
    lines: [
      {
        name: 'Telefono Amico Italia',
        hours: 'Daily, at least 10:00–24:00',
        url: 'https://www.telefonoamico.it/',
        contacts: [{ channel: 'call', number: '02 2327 2327' }],
      },
    ],
  },
  {
    code: 'JP',
    name: 'Japan',
    emergencyNumber: '119',
    lines: [
      {
        name: 'よりそいホットライン (Yorisoi Hotline)',
        hours: 'Open 24 hours',
        url: 'https://www.since2011.net/yorisoi/',
        contacts: [{ channel: 'call', number: '0120-279-338' }],
      },
      {
        name: '#いのちSOS (Inochi SOS)',
        hours: 'Daily, at least 09:00–22:30',
        url: 'https://www.lifelink.or.jp/inochisos/',
        contacts: [{ channel: 'call', number: '0120-061-338' }],
      },
    ],
  },
  {
    code: 'MX',
    name: 'Mexico',
    emergencyNumber: '911',
    lines: [
      {
        name: 'Línea de la Vida',
        hours: 'Open 24 hours',
        url: 'https://www.gob.mx/conasama/articulos/linea-de-la-vida-800-911-2000',
        contacts: [{ channel: 'call', number: '800 911 2000' }],
      },
      {
        name: 'SAPTEL',
        hours: 'Open 24 hours',
        url: 'https://www.saptel.org.mx/',
        contacts: [{ channel: 'call', number: '55 5259 8121' }],
      },
    ],
  },
  {
    code: 'NL',
    name: 'Netherlands',
    emergencyNumber: '112',
    lines: [
      {
        name: '113 Zelfmoordpreventie',
        hours: 'Open 24 hours',
        url: 'https://www.113.nl/',
        contacts: [{ channel: 'call', number: '113' }],
      },
    ],
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    emergencyNumber: '111',
    lines: [
      {
        name: '1737 Need to talk?',
        hours: 'Open 24 hours',
        url: 'https://www.1737.org.nz',
        contacts: [
          { channel: 'call', number: '1737' },
          { channel: 'text', number: '1737' },
        ],
      },
      {
        name: 'Samaritans Aotearoa',
        hours: 'Open 24 hours',
        url: 'http://samaritans.org.nz/',
        contacts: [{ channel: 'call', number: '0800 726 666' }],
      },
    ],
  },
  {
    code: 'NO',
    name: 'Norway',
    emergencyNumber: '113',
    lines: [
      {
        name: 'Mental Helse',
        hours: 'Open 24 hours',
        url: 'https://www.mentalhelse.no',
        contacts: [{ channel: 'call', number: '116 123' }],
      },
      {
        name: 'Kirkens SOS',
        hours: 'Open 24 hours',
        url: 'https://www.kirkens-sos.no/',
        contacts: [{ channel: 'call', number: '22 40 00 40' }],
      },
    ],
  },
  {
    code: 'PH',
    name: 'Philippines',
    emergencyNumber: '911',
    lines: [
      {
        name: 'NCMH Crisis Hotline (Globe)',
        hours: 'Open 24 hours',
        url: 'https://ncmh.gov.ph/',
        contacts: [{ channel: 'call', number: '0917 899 8727' }],
      },
      {
        name: 'NCMH Crisis Hotline (Smart)',
        hours: 'Open 24 hours',
        url: 'https://ncmh.gov.ph/',
        contacts: [{ channel: 'call', number: '0919 057 1553' }],
      },
      {
        name: 'NCMH Crisis Hotline (landline)',
        hours: 'Open 24 hours',
        url: 'https://ncmh.gov.ph/',
        contacts: [{ channel: 'call', number: '1553' }],
      },
    ],
  },
  {
    code: 'SG',
    name: 'Singapore',
    emergencyNumber: '995',
    lines: [
      {
        name: 'Samaritans of Singapore',
        hours: 'Open 24 hours',
        url: 'https://www.sos.org.sg/our-services/',
        contacts: [{ channel: 'call', number: '1767' }],
      },
      {
        name: 'national mindline 1771',
        hours: 'Open 24 hours',
        url: 'https://www.mindline.sg/get-help',
        contacts: [{ channel: 'call', number: '1771' }],
      },
    ],
  },
  {
    code: 'ZA',
    name: 'South Africa',
    emergencyNumber: '112',
    lines: [
      {
        name: 'SADAG Suicide Crisis Line',
        hours: 'Open 24 hours',
        url: 'https://www.sadag.org/',
        contacts: [{ channel: 'call', number: '0800 567 567' }],
      },
    ],
  },
  {
    code: 'ES',
    name: 'Spain',
    emergencyNumber: '112',
    lines: [
      {
        name: 'Línea 024',
        hours: 'Open 24 hours',
        url: 'https://www.sanidad.gob.es/linea024/home.htm',
        contacts: [{ channel: 'call', number: '024' }],
      },
    ],
  },
  {
    code: 'SE',
    name: 'Sweden',
    emergencyNumber: '112',
    lines: [
      {
        name: 'Mind Självmordslinjen',
        hours: 'Open 24 hours',
        url: 'https://mind.se/',
        contacts: [{ channel: 'call', number: '90101' }],
      },
    ],
  },
  {
    code: 'CH',
    name: 'Switzerland',
    emergencyNumber: '144',
    lines: [
      {
        name: 'Die Dargebotene Hand (143.ch)',
        hours: 'Open 24 hours',
        url: 'https://www.143.ch/',
        contacts: [{ channel: 'call', number: '143' }],
      },
    ],
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    emergencyNumber: '999',
    lines: [
      {
        name: 'Samaritans',
        hours: 'Open 24 hours',
        url: 'https://www.samaritans.org/how-we-can-help/contact-samaritan/',
        contacts: [{ channel: 'call', number: '116 123' }],
      },
      {
        name: 'Shout',
        hours: 'Open 24 hours',
        url: 'https://www.giveusashout.org',
        contacts: [{ channel: 'text', number: '85258', keyword: 'SHOUT' }],
      },
    ],
  },
  {
    code: 'US',
    name: 'United States',
    emergencyNumber: '911',
    lines: [
      {
        name: '988 Suicide & Crisis Lifeline',
        hours: 'Open 24 hours',
        url: 'https://988lifeline.org',
        contacts: [
          { channel: 'call', number: '988' },
          { channel: 'text', number: '988' },
        ],
      },
      {
        name: 'Crisis Text Line',
        hours: 'Open 24 hours',
        url: 'https://www.crisistextline.org/',
        contacts: [{ channel: 'text', number: '741741', keyword: 'HOME' }],
      },
    ],
  },
];
