import type { widgets as english } from '../en/widgets';
import type { Translation } from '../types';

export const widgets: Translation<typeof english> = {
  surface: {
    day: 'Día',
    spokenDay: 'Día {{dayNumber}}',
    today: 'Hoy',
    item: 'Recordatorio',
    dueAt: 'Hoy, {{time}}',
    more_one: '{{count}} más',
    more_other: '{{count}} más',
    doneForToday: 'Todo hecho por hoy',
    nothingDue: 'Nada pendiente hoy',
    nothingMoreDue: 'Nada más pendiente',
    done: 'Hecho',
    doneConfirmation: 'Marcado como hecho',
    levelConfirmation: 'Guardado',
    painLevel: '{{level}} de 10',
    save: 'Guardar',
    close: 'Cerrar',
    discreet: { mood: '¿Qué tal?', pain: 'Nivel' },
    detailed: { mood: 'Ánimo', pain: 'Dolor' },
    empty: { title: 'Un comienzo', detail: 'Añade un recordatorio en Rondel.' },
    notices: {
      off: { title: 'Desactivado', detail: 'Actívalo en los ajustes de Rondel.' },
      outOfDate: { title: 'Sin actualizar', detail: 'Abre Rondel en tu móvil para actualizar.' },
      lapsed: { title: 'Requiere Premium', detail: 'Tus recordatorios siguen llegando.' },
    },
  },
  settings: {
    title: 'Widgets y reloj',
    preview: 'Vista previa: {{text}}',
    style: 'Estilo',
    styles: { discreet: 'Discreto', detailed: 'Detallado' },
    styleHints: {
      discreet: 'Sin nombres, términos de salud ni días de descanso. «Hecho» funciona igual.',
      detailed:
        'Se ven nombres, dosis y días de descanso. Quien vea tu pantalla de inicio podrá leerlos, incluso con la app bloqueada.',
    },
    widgets: {
      ios: { label: 'Widgets', hint: 'Pantalla de inicio y pantalla bloqueada' },
      android: { label: 'Widgets', hint: 'En la pantalla de inicio' },
    },
    watch: {
      ios: { label: 'App para Apple Watch', hint: '«Hecho», ánimo, dolor y el círculo en tu esfera' },
      android: { label: 'App para Wear OS', hint: '«Hecho», ánimo, dolor y el círculo en tu esfera' },
    },
    storage: {
      ios: 'Lo que muestra un widget o el reloj se guarda fuera de tu diario cifrado, igual que un toque hasta que vuelvas a abrir Rondel. El código de tu móvil sigue protegiendo ambos.',
      android:
        'El reloj siempre es discreto, porque Google puede retransmitir sus datos cuando tu móvil no está cerca.',
    },
    freeWatch:
      'Los recordatorios y su botón «Hecho» llegan a un reloj enlazado sin nada de esto y sin Premium.',
    setup: 'Cómo añadirlos',
    addWidget: 'Un widget',
    addWidgetSteps: {
      ios: {
        first: 'Mantén pulsada la pantalla de inicio o la pantalla bloqueada.',
        second: 'Toca «Editar» y luego «Añadir widget». En la pantalla bloqueada, toca «Personalizar».',
        third: 'Elige Rondel y un tamaño. Los botones requieren iOS 17 o posterior.',
      },
      android: {
        first: 'Mantén pulsado un espacio vacío de la pantalla de inicio.',
        second: 'Toca «Widgets» y busca Rondel.',
        third: 'Arrastra el pequeño o el ancho a su sitio.',
      },
    },
    addWatch: 'La app del reloj y su círculo',
    addWatchSteps: {
      ios: {
        first: 'Abre la app Watch en tu iPhone e instala Rondel.',
        second: 'En el reloj, mantén pulsada la esfera y toca «Editar».',
        third: 'Toca una complicación y elige Rondel.',
      },
      android: {
        first: 'Abre Play Store en tu reloj e instala Rondel.',
        second: 'Mantén pulsada la esfera y toca «Editar».',
        third: 'Toca una complicación y elige Rondel.',
      },
    },
  },
};
