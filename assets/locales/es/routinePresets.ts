import type { routinePresets as english } from '../en/routinePresets';
import type { Translation } from '../types';

export const routinePresets: Translation<typeof english> = {
  groups: {
    contraception: { title: 'Anticoncepción', hint: 'Píldora, anillo, parche, DIU y más' },
    hormoneTherapy: { title: 'Terapia hormonal', hint: 'Estrógenos, progesterona y bloqueadores' },
    testosterone: { title: 'Testosterona', hint: 'Inyecciones, gel, parches o cápsulas' },
    prevention: { title: 'Prevención', hint: 'PrEP, PEP y Doxy-PEP' },
    medication: { title: 'Medicamento o suplemento', hint: 'Cualquier otra cosa que tomes' },
    postOp: { title: 'Posoperatorio', hint: 'Sesiones que cambian según te recuperas' },
    other: { title: 'Otra cosa', hint: 'Con tu propio nombre y pauta' },
  },
  presets: {
    pill: { title: 'Píldora', hint: 'Con descanso, prolongada o continua', heading: 'Añadir la píldora' },
    ring: { title: 'Anillo', hint: 'Con o sin semana de descanso', heading: 'Añadir el anillo' },
    patch: { title: 'Parche', hint: 'Se cambia una vez por semana', heading: 'Añadir el parche' },
    injection: { title: 'Inyección', hint: 'Cada tres meses, más o menos', heading: 'Añadir la inyección' },
    implant: { title: 'Implante', hint: 'Se cambia al cabo de unos años', heading: 'Añadir el implante' },
    iud: { title: 'DIU', hint: 'Hormonal o de cobre', heading: 'Añadir el DIU' },
    otherMethod: { title: 'Otro método', hint: 'Con tu propio nombre y pauta', heading: 'Añadir un método' },
    hormoneTablets: {
      title: 'Comprimidos',
      hint: 'Una o varias veces al día',
      heading: 'Añadir comprimidos',
    },
    hormoneGel: { title: 'Gel', hint: 'Dosificador o sobre', heading: 'Añadir un gel' },
    hormoneSpray: { title: 'Espray', hint: 'Sobre la piel', heading: 'Añadir un espray' },
    hormonePatch: {
      title: 'Parche',
      hint: 'Se cambia una o dos veces por semana',
      heading: 'Añadir un parche',
    },
    hormoneInjection: {
      title: 'Inyección',
      hint: 'Cada pocos días o semanas',
      heading: 'Añadir una inyección',
    },
    progesterone: {
      title: 'Progesterona',
      hint: 'Algunos días del ciclo o a diario',
      heading: 'Añadir progesterona',
    },
    blocker: {
      title: 'Bloqueador en comprimidos',
      hint: 'A diario o cada pocos días',
      heading: 'Añadir un bloqueador',
    },
    blockerInjection: {
      title: 'Bloqueador inyectable',
      hint: 'Cada varias semanas o meses',
      heading: 'Añadir un bloqueador',
    },
    testosteroneInjection: {
      title: 'Inyección',
      hint: 'Cada pocos días o semanas',
      heading: 'Añadir testosterona',
    },
    testosteroneDepot: {
      title: 'Inyección de larga duración',
      hint: 'Cada muchas semanas, normalmente en un centro',
      heading: 'Añadir testosterona',
    },
    testosteroneGel: { title: 'Gel', hint: 'Dosificador, tubo o sobre', heading: 'Añadir testosterona' },
    testosteronePatch: { title: 'Parche', hint: 'A diario o en días fijos', heading: 'Añadir testosterona' },
    testosteroneCapsules: {
      title: 'Cápsulas',
      hint: 'Una o varias veces al día',
      heading: 'Añadir testosterona',
    },
    prepTablets: { title: 'PrEP en comprimidos', hint: 'A diario o 2-1-1', heading: 'Añadir PrEP' },
    prepEveryTwoMonths: {
      title: 'PrEP cada 2 meses',
      hint: 'Una inyección en un centro',
      heading: 'Añadir PrEP',
    },
    prepEverySixMonths: {
      title: 'PrEP cada 6 meses',
      hint: 'Una inyección en un centro',
      heading: 'Añadir PrEP',
    },
    pep: { title: 'PEP', hint: 'Un tratamiento de 28 días', heading: 'Añadir PEP' },
    doxyPep: { title: 'Doxy-PEP', hint: 'A demanda', heading: 'Añadir Doxy-PEP' },
    medication: { title: 'Medicamento', hint: 'Con o sin receta', heading: 'Añadir medicamento' },
    supplement: { title: 'Suplemento', hint: 'Vitaminas, minerales y más', heading: 'Añadir suplemento' },
    postOp: {
      title: 'Posoperatorio',
      hint: 'Sesiones que cambian según te recuperas',
      heading: 'Añadir posoperatorio',
    },
    other: { title: 'Otra cosa', hint: 'Con tu propio nombre y pauta', heading: 'Añadir otra cosa' },
  },
  rhythms: {
    break: { title: 'Con descanso', hint: 'Un envase y luego unos días sin tomar' },
    extended: { title: 'Uso prolongado', hint: 'Envases seguidos y descanso cuando elijas' },
    continuous: { title: 'Uso continuo', hint: 'Cada día, sin descanso' },
    daily: { title: 'Cada día', hint: 'Una o varias veces al día' },
    weekdays: { title: 'En días fijos', hint: 'Una, dos o más veces por semana' },
    interval: { title: 'A intervalos', hint: 'Cada pocos días, semanas o meses' },
    sequence: { title: 'Algunos días de un ciclo', hint: 'Como los días 15 a 26 de cada 28' },
    once: { title: 'En una fecha', hint: 'Un solo recordatorio' },
    asNeeded: { title: 'A demanda', hint: 'Lo anotas cuando lo tomas' },
    twoOneOne: { title: '2-1-1', hint: 'A demanda, lo inicias tú cada vez' },
    dailyCourse: { title: 'Una vez al día', hint: 'Durante 28 días' },
    twiceDailyCourse: { title: 'Dos veces al día', hint: 'Durante 28 días' },
  },
  rhythmHints: {
    ring: { break: 'Unas semanas puesto y unos días sin él', continuous: 'Un anillo nuevo enseguida' },
    patch: {
      break: 'Tres parches semanales y una semana de descanso',
      continuous: 'Un parche nuevo cada semana',
    },
  },
};
