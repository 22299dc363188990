const en = {
  notice: {
    tapNotSaved: 'That tap was not saved.',
    changeNotSaved: 'That change was not saved.',
    readFailed: 'Your latest progress could not be read.',
    progressReset: 'All progress was reset.',
    tryAgain: 'Please try again.',
    freeSpace: 'Your phone’s storage is full. Free some space and try again.',
  },
  errors: {
    loadFailed: {
      title: 'This could not be loaded',
      description: 'Your progress is still on this phone.',
    },
    unknown: {
      title: 'Teduh cannot open your data',
      description: 'Nothing has been deleted. Try again, or restart your phone.',
    },
    corrupt: {
      title: 'Your data file is damaged',
      description:
        'Nothing has been deleted. Try again first. If that fails, you can start afresh.',
    },
    diskFull: {
      title: 'Your phone’s storage is full',
      description: 'Nothing has been deleted. Free some space, then try again.',
    },
    newerSchema: {
      title: 'Please update Teduh',
      description:
        'Your data was saved by a newer version. It is safe, and opens after the update.',
    },
    crash: {
      title: 'Something went wrong',
      description: 'Your saved progress is safe.',
    },
    startAfresh: 'Start afresh',
    startAfreshTitle: 'Start afresh?',
    startAfreshDescription:
      'Teduh will open with no progress, history or settings. The old data file stays on this phone, but the app will no longer show it.',
  },
};

const ms: typeof en = {
  notice: {
    tapNotSaved: 'Ketikan itu tidak disimpan.',
    changeNotSaved: 'Perubahan itu tidak disimpan.',
    readFailed: 'Kemajuan terkini anda tidak dapat dibaca.',
    progressReset: 'Semua kemajuan telah diset semula.',
    tryAgain: 'Sila cuba lagi.',
    freeSpace: 'Storan telefon anda penuh. Kosongkan sedikit ruang dan cuba lagi.',
  },
  errors: {
    loadFailed: {
      title: 'Tidak dapat dimuatkan',
      description: 'Kemajuan anda masih ada dalam telefon ini.',
    },
    unknown: {
      title: 'Teduh tidak dapat membuka data anda',
      description: 'Tiada apa-apa yang dipadamkan. Cuba lagi, atau mulakan semula telefon anda.',
    },
    corrupt: {
      title: 'Fail data anda rosak',
      description:
        'Tiada apa-apa yang dipadamkan. Cuba lagi dahulu. Jika masih gagal, anda boleh mula dari awal.',
    },
    diskFull: {
      title: 'Storan telefon anda penuh',
      description: 'Tiada apa-apa yang dipadamkan. Kosongkan sedikit ruang, kemudian cuba lagi.',
    },
    newerSchema: {
      title: 'Sila kemas kini Teduh',
      description:
        'Data anda disimpan oleh versi yang lebih baharu. Data itu selamat dan boleh dibuka selepas kemas kini.',
    },
    crash: {
      title: 'Ada sesuatu yang tidak kena',
      description: 'Kemajuan yang telah disimpan masih selamat.',
    },
    startAfresh: 'Mula dari awal',
    startAfreshTitle: 'Mula dari awal?',
    startAfreshDescription:
      'Teduh akan dibuka tanpa kemajuan, sejarah atau tetapan. Fail data lama kekal dalam telefon ini, tetapi tidak lagi dipaparkan.',
  },
};

export const errorStrings = { en, ms };
