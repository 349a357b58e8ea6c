const en = {
  errors: {},
};

const es: typeof en = {
  errors: {},
};

export const learning = { en, es };
