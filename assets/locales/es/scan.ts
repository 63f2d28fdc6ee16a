import type { scan as english } from '../en/scan';
import type { Translation } from '../types';

export const scan: Translation<typeof english> = {
  title: 'Escanear un informe',
  message: 'Tu informe se lee en este móvil. Tú revisas los valores antes de que se guarde nada.',
  sources: {
    pdf: { title: 'Elegir un PDF', subtitle: 'Lo más exacto, si tu laboratorio te lo envió' },
    camera: { title: 'Hacer una foto', subtitle: 'Una página, plana y bien iluminada' },
    photo: { title: 'Elegir una foto', subtitle: 'Una imagen o captura de una página' },
  },
  limits: 'Hasta {{megabytes}} MB y {{pageCount}} páginas. Rondel no guarda copia del informe.',
  enterManually: 'Escribir los resultados',
  openSettings: 'Abrir ajustes',
  reading: 'Leyendo tu informe',
  readingPage: 'Leyendo la página {{pageNumber}} de {{pageCount}}',
  failures: {
    cameraDenied: {
      title: 'Rondel no tiene acceso a la cámara',
      message: 'Puedes elegir un PDF o permitir la cámara en los ajustes del móvil.',
    },
    tooLarge: {
      title: 'Ese archivo es demasiado grande',
      message:
        'Rondel lee archivos de hasta {{megabytes}} MB. Prueba con una foto de la página de tus resultados.',
    },
    tooManyPages: {
      title: 'Ese PDF tiene demasiadas páginas',
      message: 'Rondel lee hasta {{pageCount}} páginas. Prueba con una foto de la página de tus resultados.',
    },
    passwordProtected: {
      title: 'Ese PDF tiene contraseña',
      message: 'Ábrelo en otra app, haz una captura de tus resultados y elige aquí esa imagen.',
    },
    unreadable: {
      title: 'No se ha podido leer ese archivo',
      message: 'Puede que esté dañado o que no sea un PDF ni una imagen. No se ha guardado nada.',
    },
    noRows: {
      title: 'No se han encontrado resultados',
      message:
        'Rondel busca el nombre de una prueba con un valor al lado. Una foto más nítida o el PDF pueden funcionar.',
    },
  },
  review: {
    title: 'Revisa los resultados',
    titleOfSeveral: 'Informe {{reportNumber}} de {{reportCount}}',
    hint: 'Compara los valores y los decimales con la página. Toca un resultado para localizarlo o cambiarlo.',
    dateMissing: 'No se ha encontrado la fecha en el informe.',
    dateAmbiguous: '¿A qué fecha se refiere el informe?',
    page: 'Página {{pageNumber}} de {{pageCount}}',
    pageImage: 'Tu informe, página {{pageNumber}} de {{pageCount}}',
    nextPage: 'Página siguiente',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    save_one: 'Guardar {{count}} resultado',
    save_other: 'Guardar {{count}} resultados',
    saved: 'Resultados guardados',
    fixFirst: 'Falta algo. Revisa el campo marcado.',
  },
};
