// Each language is named in itself, so that it can be found from the other one.
const languageName = { ms: 'Bahasa Melayu', en: 'English' };

const en = {
  settings: {
    title: 'Settings',
    eyebrow: 'Preferences',
    language: 'Language',
    languageName,
    theme: 'Theme',
    themeName: { system: 'System', light: 'Light', dark: 'Dark' },
    dailyRecitation: 'Daily recitation',
    defaultVersion: 'Default version',
    morningStart: 'Morning starts',
    eveningStart: 'Evening starts',
    boundariesOutOfOrder:
      'Not saved. Morning ({{morningStart}}) must start before evening ({{eveningStart}}).',
    vibration: 'Vibration',
    vibrationHint: 'On each count while reciting',
    counterWidget: 'Counter widget',
    widgetVibration: 'Widget vibration',
    addWidget: 'Adding a widget',
    widgetHint: 'Press and hold your home screen, then choose Widgets and Teduh.',
    general: 'General',
    resetAll: 'Reset all progress',
    resetAllTitle: 'Reset all progress?',
    resetAllDescription:
      'This clears your counts, calendar, achievements and counter, and cannot be undone. Your settings stay.',
  },
};

const ms: typeof en = {
  settings: {
    title: 'Tetapan',
    eyebrow: 'Pilihan anda',
    language: 'Bahasa',
    languageName,
    theme: 'Tema',
    themeName: { system: 'Sistem', light: 'Cerah', dark: 'Gelap' },
    dailyRecitation: 'Bacaan harian',
    defaultVersion: 'Versi lalai',
    morningStart: 'Pagi bermula',
    eveningStart: 'Petang bermula',
    boundariesOutOfOrder:
      'Tidak disimpan. Pagi ({{morningStart}}) mesti bermula sebelum petang ({{eveningStart}}).',
    vibration: 'Getaran',
    vibrationHint: 'Pada setiap kiraan semasa membaca',
    counterWidget: 'Widget tasbih',
    widgetVibration: 'Getaran widget',
    addWidget: 'Cara menambah widget',
    widgetHint: 'Tekan lama skrin utama, kemudian pilih Widget dan Teduh.',
    general: 'Umum',
    resetAll: 'Set semula semua kemajuan',
    resetAllTitle: 'Set semula semua kemajuan?',
    resetAllDescription:
      'Kiraan, kalendar, pencapaian dan tasbih anda akan dipadamkan dan tidak dapat dipulihkan. Tetapan anda kekal.',
  },
};

export const settingsStrings = { en, ms };
