export const fr = {
  ordinary: 'Assemblée générale ordinaire',
  extraordinary: 'Assemblée générale extraordinaire',
};

export const en = {
  ordinary: 'Annual general meeting',
  extraordinary: 'Extraordinary general meeting',
};
