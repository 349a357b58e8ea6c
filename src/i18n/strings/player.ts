const en = {
  errors: {},
};

const es: typeof en = {
  errors: {},
};

export const player = { en, es };
