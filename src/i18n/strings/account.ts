const en = {
  file: {
    saved: 'Downloaded {{name}}',
    notSaved:
      'The file wasn’t saved. Check your connection and storage, and try again.',
  },
  errors: {},
};

const es: typeof en = {
  file: {
    saved: 'Se descargó {{name}}',
    notSaved:
      'No se guardó el archivo. Revisa tu conexión y tu almacenamiento, e inténtalo de nuevo.',
  },
  errors: {},
};

export const account = { en, es };
