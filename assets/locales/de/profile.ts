import type { profile as english } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof english> = {
  title: 'Profil',
  pronouns: 'Deine Pronomen',
  ownPronouns: 'Eigene Pronomen',
  pronounChoices: { she: 'sie/ihr', he: 'er/ihm', they: 'dey/deren' },
  bleedingTerm: 'Dein Wort für die Blutung',
  ownBleedingTerm: 'Dein eigenes Wort',
  bleedingTerms: { period: 'Periode', bleeding: 'Blutung', menstruation: 'Menstruation' },
  example: '{{term}} geschätzt um den {{date}}',
  exampleCaption: 'So liest es sich dann',
  cycleFeatures: 'Zyklusfunktionen',
  cycleFeaturesHint: 'Zyklustag und Schätzungen. Ausschalten blendet sie aus und löscht nichts.',
  lifeStage: 'Lebensphase',
  lifeStages: {
    cycling: { title: 'Ich habe einen Zyklus', hint: 'Zeigt Zyklustag und nächste Schätzung' },
    tryingToConceive: { title: 'Kinderwunsch', hint: 'Zeigt auch geschätzte fruchtbare Tage' },
    menopause: { title: 'Menopause oder Perimenopause', hint: 'Zählt Hitzewallungen, ohne Vorhersagen' },
    none: { title: 'Nichts davon', hint: 'Erinnerungen, Tagebuch und Termine' },
  },
};
