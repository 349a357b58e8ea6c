const en = {
  errors: {},
};

const es: typeof en = {
  errors: {},
};

export const membership = { en, es };
