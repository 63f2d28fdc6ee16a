export const scan = {
  title: 'Scan a report',
  message: 'Your report is read on this phone. You check the values before anything is saved.',
  sources: {
    pdf: { title: 'Choose a PDF', subtitle: 'The most exact, if your lab sent one' },
    camera: { title: 'Take a photo', subtitle: 'One page, flat and well lit' },
    photo: { title: 'Choose a photo', subtitle: 'A picture or screenshot of one page' },
  },
  limits: 'Up to {{megabytes}} MB and {{pageCount}} pages. Rondel keeps no copy of the report.',
  enterManually: 'Type results by hand',
  openSettings: 'Open settings',
  reading: 'Reading your report',
  readingPage: 'Reading page {{pageNumber}} of {{pageCount}}',
  failures: {
    cameraDenied: {
      title: 'The camera is off for Rondel',
      message: 'You can choose a PDF instead, or allow the camera in your phone’s settings.',
    },
    tooLarge: {
      title: 'That file is too large',
      message: 'Rondel reads files of up to {{megabytes}} MB. Try a photo of the page with your results.',
    },
    tooManyPages: {
      title: 'That PDF has too many pages',
      message: 'Rondel reads up to {{pageCount}} pages. Try a photo of the page with your results.',
    },
    passwordProtected: {
      title: 'That PDF has a password',
      message: 'Open it in another app and take a screenshot of your results, then choose that picture here.',
    },
    unreadable: {
      title: 'That file couldn’t be read',
      message: 'It may be damaged, or not a PDF or picture. Nothing was saved.',
    },
    noRows: {
      title: 'No results found',
      message: 'Rondel looks for a test name with a value beside it. A sharper photo or the PDF may work.',
    },
  },
  review: {
    title: 'Check the results',
    titleOfSeveral: 'Report {{reportNumber}} of {{reportCount}}',
    hint: 'Compare values and decimal points with the page. Tap a result to find or change it.',
    dateMissing: 'No date was found on the report.',
    dateAmbiguous: 'Which date does the report mean?',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    pageImage: 'Your report, page {{pageNumber}} of {{pageCount}}',
    nextPage: 'Next page',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    save_one: 'Save {{count}} result',
    save_other: 'Save {{count}} results',
    saved: 'Results saved',
    fixFirst: 'Something is missing. Check the marked field.',
  },
} as const;
