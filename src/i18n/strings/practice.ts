const en = {
  errors: {},
};

const es: typeof en = {
  errors: {},
};

export const practice = { en, es };
