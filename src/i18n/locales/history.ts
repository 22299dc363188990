const en = {
  calendar: {
    title: 'Calendar',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    today: 'Today',
    monthTotal_one: '1 session this month',
    monthTotal_other: '{{count}} sessions this month',
    completed: { morning: 'morning completed', evening: 'evening completed' },
    emptyDay: 'No sessions completed on this day.',
    emptyTitle: 'No sessions completed yet.',
    emptyDescription: 'Each session you finish fills a dot on its day.',
    startReciting: 'Start reciting',
  },
  achievements: {
    title: 'Achievements',
    earned: '{{earnedCount}} of {{totalCount}} earned',
    earnedOn: 'Earned on {{date}}',
    locked: 'Locked',
    streakRule: 'A day counts toward a streak when you finish both the morning and the evening.',
    name: {
      'first-session': 'First session',
      'both-sessions': 'Morning and evening',
      'sessions-10': '10 sessions',
      'sessions-50': '50 sessions',
      'sessions-100': '100 sessions',
      'streak-7': '7-day streak',
      'streak-30': '30-day streak',
    },
    rule: {
      count_one: 'Finish any session',
      count_other: 'Finish {{count}} sessions',
      both: 'Finish both on one day',
      streak: 'Both sessions, {{count}} days in a row',
    },
  },
};

const ms: typeof en = {
  calendar: {
    title: 'Kalendar',
    previousMonth: 'Bulan sebelumnya',
    nextMonth: 'Bulan berikutnya',
    today: 'Hari ini',
    monthTotal_one: '1 sesi bulan ini',
    monthTotal_other: '{{count}} sesi bulan ini',
    completed: { morning: 'sesi pagi selesai', evening: 'sesi petang selesai' },
    emptyDay: 'Tiada sesi yang selesai pada tarikh ini.',
    emptyTitle: 'Belum ada sesi yang selesai.',
    emptyDescription: 'Setiap sesi yang selesai mengisi satu titik pada harinya.',
    startReciting: 'Mula membaca',
  },
  achievements: {
    title: 'Pencapaian',
    earned: '{{earnedCount}} daripada {{totalCount}} diraih',
    earnedOn: 'Diraih pada {{date}}',
    locked: 'Belum diraih',
    streakRule: 'Sehari dikira istiqamah apabila kedua-dua sesi pagi dan petang selesai.',
    name: {
      'first-session': 'Sesi pertama',
      'both-sessions': 'Pagi dan petang',
      'sessions-10': '10 sesi',
      'sessions-50': '50 sesi',
      'sessions-100': '100 sesi',
      'streak-7': 'Istiqamah 7 hari',
      'streak-30': 'Istiqamah 30 hari',
    },
    rule: {
      count_one: 'Selesaikan 1 sesi',
      count_other: 'Selesaikan {{count}} sesi',
      both: 'Kedua-dua sesi dalam sehari',
      streak: 'Kedua-dua sesi, {{count}} hari berturut-turut',
    },
  },
};

export const historyStrings = { en, ms };
