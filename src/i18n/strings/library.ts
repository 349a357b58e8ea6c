const en = {
  errors: {},
};

const es: typeof en = {
  errors: {},
};

export const library = { en, es };
