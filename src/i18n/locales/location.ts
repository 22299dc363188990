const en = {
  location: {
    label: 'Location',
    notSet: 'Not set',
    title: 'Your location',
    description: 'Used only to work out prayer times. It stays on this phone.',
    useDevice: 'Use my location',
    locating: 'Finding your location…',
    search: 'Search for a town or city',
    noResults: 'No place matches that. Try a larger town nearby, or enter coordinates.',
    enterCoordinates: 'Enter coordinates',
    remove: 'Remove location',
    permission: 'Location permission',
    permissionAllowed: 'Allowed',
    permissionNotAllowed: 'Not allowed',
    openSettings: 'Open phone settings',
    failure: {
      denied: 'Location access was not allowed. Search for your town below instead.',
      blocked:
        'Location access is blocked for Teduh. Allow it in your phone’s settings, or search for your town below.',
      disabled:
        'Location is switched off on this phone. Switch it on, or search for your town below.',
      timeout: 'Finding your location took too long. Try again, or search for your town below.',
    },
    coordinatesDescription: 'You can also paste both numbers into either box.',
    field: { latitude: 'Latitude', longitude: 'Longitude' },
    example: { latitude: '3.139', longitude: '101.687' },
    placeholder: 'For example, {{example}}',
    fieldError: {
      empty: '{{field}} is missing.',
      notANumber: '{{field}} must be a number, such as {{example}}.',
      outOfRange: '{{field}} must be between −{{limit}} and {{limit}}.',
      ambiguous: '{{field}} can be read in more than one way. Write it like {{example}}.',
      wrongHemisphere: '{{field}} has the wrong letter: N or S for latitude, E or W for longitude.',
      conflictsWithPair: '{{field}} differs from the pair in the other box. Clear one of them.',
    },
    continue: 'Continue',
    confirmMethod: 'Check the method before you save.',
    confirmZone: 'Check your zone before you save: a nearby town can be in another zone.',
    save: 'Save location',
  },
};

const ms: typeof en = {
  location: {
    label: 'Lokasi',
    notSet: 'Belum ditetapkan',
    title: 'Lokasi anda',
    description: 'Hanya untuk mengira waktu solat. Lokasi kekal dalam telefon ini.',
    useDevice: 'Guna lokasi saya',
    locating: 'Mencari lokasi anda…',
    search: 'Cari bandar atau daerah',
    noResults:
      'Tiada tempat yang sepadan. Cuba bandar besar yang berdekatan, atau masukkan koordinat.',
    enterCoordinates: 'Masukkan koordinat',
    remove: 'Buang lokasi',
    permission: 'Kebenaran lokasi',
    permissionAllowed: 'Dibenarkan',
    permissionNotAllowed: 'Tidak dibenarkan',
    openSettings: 'Buka tetapan telefon',
    failure: {
      denied: 'Akses lokasi tidak dibenarkan. Cari bandar anda di bawah.',
      blocked:
        'Akses lokasi disekat untuk Teduh. Benarkannya dalam tetapan telefon, atau cari bandar anda di bawah.',
      disabled: 'Lokasi dimatikan pada telefon ini. Hidupkannya, atau cari bandar anda di bawah.',
      timeout:
        'Carian lokasi mengambil masa terlalu lama. Cuba lagi, atau cari bandar anda di bawah.',
    },
    coordinatesDescription: 'Anda juga boleh menampal kedua-dua nombor ke dalam mana-mana kotak.',
    field: { latitude: 'Latitud', longitude: 'Longitud' },
    example: en.location.example,
    placeholder: 'Contohnya {{example}}',
    fieldError: {
      empty: '{{field}} belum diisi.',
      notANumber: '{{field}} mestilah nombor, contohnya {{example}}.',
      outOfRange: '{{field}} mestilah antara −{{limit}} dengan {{limit}}.',
      ambiguous:
        '{{field}} boleh dibaca dengan lebih daripada satu cara. Tulis seperti {{example}}.',
      wrongHemisphere: 'Huruf {{field}} salah: N atau S untuk latitud, E atau W untuk longitud.',
      conflictsWithPair:
        '{{field}} berbeza daripada pasangan dalam kotak yang satu lagi. Kosongkan salah satu.',
    },
    continue: 'Teruskan',
    confirmMethod: 'Semak kaedah sebelum menyimpan.',
    confirmZone: 'Semak zon anda sebelum menyimpan: bandar berdekatan mungkin berada di zon lain.',
    save: 'Simpan lokasi',
  },
};

export const locationStrings = { en, ms };
