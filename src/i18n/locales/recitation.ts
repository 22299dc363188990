const en = {
  recitation: {
    reciteOnce: 'Recite once',
    reciteTimes: 'Recite {{target}} times',
    tapToCount: 'Tap to count',
    tapToScroll: 'Tap to go there',
    count: 'Count',
    moreActions: 'More actions',
    allDone: 'All done',
    allDoneHint: 'Hold a card to reset it',
    nextItem: 'Next: {{title}}',
    markDone: 'Mark as done',
    markDoneHint: 'If you count on your fingers or beads',
    resetItem: 'Reset this item',
    resetSession: 'Reset session',
    resetSessionTitle: 'Reset this session?',
    resetSessionDescription:
      'Every count in this session returns to 0. Your calendar and achievements stay as they are.',
  },
  completion: {
    praise: 'الْحَمْدُ لِلَّهِ',
    title: { morning: 'Morning complete', evening: 'Evening complete' },
    summary: {
      short: '{{itemCount}} items, short version.',
      full: '{{itemCount}} items, full version.',
    },
    nextSession: {
      morning: 'The morning session starts at {{time}}.',
      evening: 'The evening session starts at {{time}}.',
    },
    newAchievement: 'New achievement',
    backToHome: 'Back to Home',
  },
};

const ms: typeof en = {
  recitation: {
    reciteOnce: 'Baca sekali',
    reciteTimes: 'Baca {{target}} kali',
    tapToCount: 'Ketik untuk kira',
    tapToScroll: 'Ketik untuk ke sana',
    count: 'Kira',
    moreActions: 'Tindakan lain',
    allDone: 'Semua selesai',
    allDoneHint: 'Tekan lama kad untuk set semula',
    nextItem: 'Seterusnya: {{title}}',
    markDone: 'Tandakan selesai',
    markDoneHint: 'Jika anda mengira dengan jari atau tasbih',
    resetItem: 'Set semula bacaan ini',
    resetSession: 'Set semula sesi',
    resetSessionTitle: 'Set semula sesi ini?',
    resetSessionDescription:
      'Semua kiraan dalam sesi ini kembali kepada 0. Kalendar dan pencapaian anda tidak berubah.',
  },
  completion: {
    praise: en.completion.praise,
    title: { morning: 'Sesi pagi selesai', evening: 'Sesi petang selesai' },
    summary: {
      short: '{{itemCount}} bacaan, versi Sughra.',
      full: '{{itemCount}} bacaan, versi Kubra.',
    },
    nextSession: {
      morning: 'Sesi pagi bermula pada {{time}}.',
      evening: 'Sesi petang bermula pada {{time}}.',
    },
    newAchievement: 'Pencapaian baharu',
    backToHome: 'Kembali ke Utama',
  },
};

export const recitationStrings = { en, ms };
