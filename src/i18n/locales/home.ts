const en = {
  home: {
    greeting: 'Assalamualaikum',
    litany: 'Al-Ma’thurat',
    completed: 'Completed',
    completedIn: { short: 'Short version completed', full: 'Full version completed' },
    start: 'Start',
    continue: 'Continue',
    readAgain: 'Read again',
    sessionLabel: 'Session',
    versionLabel: 'Version',
    streak: '{{dayCount}}-day streak',
    noStreak: 'No streak yet',
    streakHint: 'Finish both sessions in a day',
    recentDays: '{{sessionCount}} of 14 sessions completed in the last 7 days',
  },
};

const ms: typeof en = {
  home: {
    greeting: 'Assalamualaikum',
    litany: 'Al-Ma’thurat',
    completed: 'Selesai',
    completedIn: { short: 'Versi Sughra selesai', full: 'Versi Kubra selesai' },
    start: 'Mula',
    continue: 'Teruskan',
    readAgain: 'Baca lagi',
    sessionLabel: 'Sesi',
    versionLabel: 'Versi',
    streak: 'Istiqamah {{dayCount}} hari',
    noStreak: 'Mulakan istiqamah',
    streakHint: 'Selesaikan kedua-dua sesi',
    recentDays: '{{sessionCount}} daripada 14 sesi selesai dalam 7 hari terakhir',
  },
};

export const homeStrings = { en, ms };
