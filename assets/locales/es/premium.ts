import type { premium as english } from '../en/premium';
import type { Translation } from '../types';

export const premium: Translation<typeof english> = {
  headline: 'Rondel Premium',
  message: 'Todas las funciones de salud son gratis. Premium añade nuevas formas de ver y anotar.',
  additions: 'Qué añade Premium',
  included: 'Incluido',
  alwaysFree:
    'Los recordatorios, el diario, las analíticas, la exportación, el bloqueo y la copia son siempre gratis.',
  features: {
    insights: {
      title: 'Tendencias',
      summary: 'Patrones y evolución de lo que anotas',
      upsellTitle: 'Mira lo que muestran tus entradas',
      upsellMessage:
        'Sigue tu ánimo, el dolor y las analíticas con los cambios de dosis marcados, y mira qué días suelen llegar las señales del cuerpo. Todo se calcula en este móvil.',
    },
    scanning: {
      title: 'Escaneo de analíticas',
      summary: 'Una foto o un PDF en vez de teclear',
      upsellTitle: 'Escanea un informe en vez de teclearlo',
      upsellMessage:
        'Haz una foto o elige un PDF. Se lee en este móvil y tú revisas los valores antes de guardarlos.',
    },
    widgets: {
      title: 'Widgets',
      summary: 'Tu círculo, «Hecho», ánimo y dolor',
      upsellTitle: 'Rondel en tu pantalla de inicio',
      upsellMessage:
        'Mira tu círculo, toca «Hecho» y anota el ánimo o el dolor sin abrir la app. Los widgets pueden ser detallados o discretos.',
    },
    watch: {
      title: 'Extras para el reloj',
      summary: 'Ánimo, dolor y tu círculo en la muñeca',
      upsellTitle: 'Rondel en tu muñeca',
      upsellMessage: 'Anota el ánimo con un toque y el dolor con la corona, y lleva tu círculo en la esfera.',
    },
  },
  upsell: { open: 'Ver Premium' },
  status: {
    active: {
      title: 'Premium está activo',
      message: 'Se renueva cada mes.',
      messageWithDate: 'Se renueva el {{date}}.',
    },
    cancelled: {
      title: 'Premium está activo y no se renovará',
      message: 'Sigue activo hasta el final del mes que has pagado.',
      messageWithDate: 'Sigue activo hasta el {{date}}.',
    },
    pending: {
      title: 'Esperando a la tienda',
      message: 'Tu pago o su aprobación sigue pendiente. Premium empezará en cuanto se complete.',
    },
    lapsed: {
      title: 'Premium ha terminado',
      message: 'Todo lo que anotaste sigue aquí y tus recordatorios continúan como antes.',
    },
  },
  subscribe: 'Suscribirse por {{price}} al mes',
  contactingStore: 'Consultando la tienda',
  renewalShort: 'Se renueva cada mes. Cancela cuando quieras.',
  storeUnreachable: 'No se puede acceder a la tienda. Revisa tu conexión e inténtalo de nuevo.',
  purchaseFailed: 'La compra no se ha completado. Inténtalo de nuevo.',
  purchaseUnconfirmed: 'La tienda aún no ha confirmado tu compra. Elige «Restaurar compra» en un momento.',
  subscription: 'Suscripción',
  restore: 'Restaurar compra',
  restored: 'Premium restaurado',
  nothingToRestore: 'Esta cuenta de la tienda no tiene una suscripción vigente.',
  manage: 'Gestionar suscripción',
  terms: 'Condiciones de uso',
  privacy: 'Privacidad',
  renewalTerms:
    'Tu tienda de apps cobra el precio cada mes hasta que canceles allí, al menos 24 horas antes de la siguiente renovación. La tienda sabe que tienes una suscripción, pero nada de lo que anotas.',
};
