export const fr = { demo: 'Document de démonstration, sans valeur' };

export const en = { demo: 'Demonstration document, of no value' };
