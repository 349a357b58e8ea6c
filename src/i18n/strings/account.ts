const en = {
  errors: {},
};

const es: typeof en = {
  errors: {},
};

export const account = { en, es };
