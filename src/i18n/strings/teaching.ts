const en = {
  errors: {},
};

const es: typeof en = {
  errors: {},
};

export const teaching = { en, es };
