import type { premium as english } from '../en/premium';
import type { Translation } from '../types';

export const premium: Translation<typeof english> = {
  headline: 'Rondel Premium',
  message: 'Alle Gesundheitsfunktionen sind kostenlos. Premium bringt neue Wege zum Ansehen und Eintragen.',
  additions: 'Das bringt Premium',
  included: 'Enthalten',
  alwaysFree: 'Erinnerungen, Tagebuch, Laborwerte, Export, Sperre und Backup sind immer kostenlos.',
  features: {
    insights: {
      title: 'Einblicke',
      summary: 'Muster und Verläufe in deinen Einträgen',
      upsellTitle: 'Sieh, was deine Einträge zeigen',
      upsellMessage:
        'Verfolge Stimmung, Schmerz und Laborwerte samt Dosisänderungen und sieh, an welchen Tagen Körperzeichen oft auftreten. Alles wird auf diesem Handy berechnet.',
    },
    scanning: {
      title: 'Befund-Scan',
      summary: 'Foto oder PDF statt Abtippen',
      upsellTitle: 'Befund scannen statt abtippen',
      upsellMessage:
        'Mach ein Foto oder wähle ein PDF. Es wird auf diesem Handy gelesen, und du prüfst die Werte vor dem Speichern.',
    },
    widgets: {
      title: 'Widgets',
      summary: 'Dein Kreis, „Erledigt“, Stimmung und Schmerz',
      upsellTitle: 'Rondel auf deinem Startbildschirm',
      upsellMessage:
        'Sieh deinen Kreis, tippe auf „Erledigt“ und trag Stimmung oder Schmerz ein, ohne die App zu öffnen. Widgets gibt es ausführlich oder diskret.',
    },
    watch: {
      title: 'Extras für die Uhr',
      summary: 'Stimmung, Schmerz und dein Kreis am Handgelenk',
      upsellTitle: 'Rondel am Handgelenk',
      upsellMessage:
        'Trag Stimmung mit einem Tippen und Schmerz mit der Krone ein, und behalte deinen Kreis auf dem Zifferblatt.',
    },
  },
  upsell: { open: 'Premium ansehen' },
  status: {
    active: {
      title: 'Premium ist aktiv',
      message: 'Es verlängert sich monatlich.',
      messageWithDate: 'Am {{date}} verlängert es sich.',
    },
    cancelled: {
      title: 'Premium ist aktiv und verlängert sich nicht',
      message: 'Es bleibt bis zum Ende des bezahlten Monats aktiv.',
      messageWithDate: 'Es bleibt bis {{date}} aktiv.',
    },
    pending: {
      title: 'Warten auf den Store',
      message: 'Deine Zahlung oder ihre Freigabe steht noch aus. Premium beginnt, sobald sie durch ist.',
    },
    lapsed: {
      title: 'Premium ist beendet',
      message: 'Alle deine Einträge sind noch da, und deine Erinnerungen laufen wie bisher.',
    },
  },
  subscribe: 'Für {{price}} im Monat abonnieren',
  contactingStore: 'Store wird gefragt',
  renewalShort: 'Verlängert sich monatlich. Jederzeit kündbar.',
  storeUnreachable: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  purchaseFailed: 'Der Kauf hat nicht geklappt. Bitte versuche es erneut.',
  purchaseUnconfirmed:
    'Der Store hat deinen Kauf noch nicht bestätigt. Wähle gleich „Kauf wiederherstellen“.',
  subscription: 'Abo',
  restore: 'Kauf wiederherstellen',
  restored: 'Premium ist wiederhergestellt',
  nothingToRestore: 'Dieses Store-Konto hat kein laufendes Abo.',
  manage: 'Abo verwalten',
  terms: 'Nutzungsbedingungen',
  privacy: 'Datenschutz',
  renewalTerms:
    'Dein App-Store bucht den Preis monatlich ab, bis du dort kündigst, spätestens 24 Stunden vor der nächsten Verlängerung. Der Store erfährt von deinem Abo, aber nichts von deinen Einträgen.',
};
