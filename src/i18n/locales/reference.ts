const en = {
  reference: {
    title: 'Reference',
    eyebrow: 'Prayers and occasions',
    sections: 'Sections',
    optional: 'Optional',
    repeat: '{{target}} times',
    speaker: { bilal: 'Bilal', congregation: 'Congregation', imam: 'Imam' },
  },
};

const ms: typeof en = {
  reference: {
    title: 'Rujukan',
    eyebrow: 'Solat dan doa',
    sections: 'Bahagian',
    optional: 'Pilihan',
    repeat: '{{target}} kali',
    speaker: { bilal: 'Bilal', congregation: 'Jemaah', imam: 'Imam' },
  },
};

export const referenceStrings = { en, ms };
