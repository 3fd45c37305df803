export const patients = { allergyLabel: 'アレルギー：{{allergies}}' };
