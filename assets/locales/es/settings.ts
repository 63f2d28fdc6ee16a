import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  sections: { you: 'Tú', reminders: 'Recordatorios', data: 'Privacidad y datos', app: 'Rondel' },
  rows: {
    profile: { title: 'Perfil', hint: 'Tus palabras, funciones del ciclo y etapa vital' },
    appearance: { title: 'Apariencia', hint: 'Tema, tamaño del texto, idioma y formatos' },
    notifications: { title: 'Notificaciones', hint: 'Texto, sonido y zona horaria' },
    widgets: { title: 'Widgets y reloj', hint: 'Marca y anota sin abrir la app' },
    lock: { title: 'Bloqueo de la app', hint: 'PIN y biometría' },
    backup: { title: 'Copia de seguridad', hint: 'Cifrada, en tu propia nube' },
    import: { title: 'Importar', hint: 'Trae tu historial de otra app' },
    export: { title: 'Exportar todos los datos', hint: 'En JSON o CSV' },
    deleteData: { title: 'Eliminar todos los datos', hint: 'Borra todo lo que hay en este móvil' },
    premium: { title: 'Premium', hint: 'Tendencias, widgets y escaneo de analíticas' },
    about: { title: 'Acerca de', hint: 'Privacidad, licencias y versión' },
  },
  appearance: {
    system: 'Como mi móvil',
    theme: { label: 'Tema', light: 'Claro', dark: 'Oscuro' },
    textSize: { label: 'Tamaño del texto', large: 'Grande', larger: 'Más grande', largest: 'Máximo' },
    language: { label: 'Idioma' },
    clockFormat: { label: 'Hora', twelveHour: '12 horas', twentyFourHour: '24 horas' },
    firstWeekday: { label: 'La semana empieza el' },
    temperatureUnit: { label: 'Temperatura', celsius: '°C', fahrenheit: '°F' },
  },
  about: {
    version: 'Versión {{version}}',
    disclaimerTitle: 'No es un producto sanitario ni un anticonceptivo',
    disclaimer:
      'Rondel muestra fechas y lo que has anotado. Las predicciones son estimaciones. Si necesitas consejo, mira el prospecto o pregunta en la farmacia o en tu centro de salud.',
    privacyTitle: 'Privacidad',
    privacy: {
      storage:
        'Todo lo que escribes se guarda cifrado en este móvil. No hay cuenta, publicidad ni rastreo, y no recibimos ninguno de tus datos.',
      backup:
        'Si activas la copia, un archivo cifrado va al almacenamiento que elijas. Solo se abre con tu código de copia.',
      sharing:
        'Los PDF y las exportaciones no están cifrados. Solo salen de este móvil cuando los compartes.',
      surfaces:
        'Las notificaciones nunca nombran un método ni un término de salud. Los widgets y el reloj solo muestran detalles si lo eliges.',
      billing: 'Premium se compra en tu tienda de apps, que no sabe nada de tus entradas.',
    },
    licenses: 'Licencias',
    licensesHint: 'El software de código abierto de Rondel',
    diagnostics: 'Registro de problemas',
    diagnosticsHint: 'Eventos técnicos, sin datos de salud',
  },
  diagnostics: {
    hint: 'Este registro se queda en este móvil. Contiene los últimos errores técnicos y nada de lo que has escrito.',
    emptyTitle: 'Ningún problema registrado',
    emptyMessage: 'Si algo falla, su nombre técnico aparecerá aquí.',
    clear: 'Vaciar el registro',
  },
};
