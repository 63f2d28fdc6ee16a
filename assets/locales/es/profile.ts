import type { profile as english } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof english> = {
  title: 'Perfil',
  pronouns: 'Tus pronombres',
  ownPronouns: 'Tus propios pronombres',
  pronounChoices: { she: 'ella', he: 'él', they: 'elle' },
  bleedingTerm: 'Tu palabra para el sangrado',
  ownBleedingTerm: 'Tu propia palabra',
  bleedingTerms: { period: 'Regla', bleeding: 'Sangrado', menstruation: 'Menstruación' },
  example: '{{term}}: estimación hacia el {{date}}',
  exampleCaption: 'Un ejemplo de cómo se leerá',
  cycleFeatures: 'Funciones del ciclo',
  cycleFeaturesHint: 'Día del ciclo y estimaciones. Al desactivarlas se ocultan y no se elimina nada.',
  lifeStage: 'Etapa vital',
  lifeStages: {
    cycling: { title: 'Tengo un ciclo', hint: 'Mira tu día del ciclo y la próxima estimación' },
    tryingToConceive: { title: 'Busco un embarazo', hint: 'Añade una ventana fértil estimada' },
    menopause: { title: 'Menopausia o perimenopausia', hint: 'Un contador de sofocos, sin predicciones' },
    none: { title: 'Ninguna de estas', hint: 'Recordatorios, diario y citas' },
  },
};
