export const fr = { demo: 'Document de démonstration, sans valeur', continued: '{{subject}} (suite)' };

export const en = { demo: 'Demonstration only: not a valid document', continued: '{{subject}} (continued)' };
