// The Tanzil licence requires this notice, unchanged, in every copy of the text.
const tanzilNotice = `Tanzil Quran Text (Uthmani, Version 1.1)
Copyright (C) 2007-2026 Tanzil Project
License: Creative Commons Attribution 3.0

This copy of the Quran text is carefully produced, highly verified and continuously monitored by a group of specialists at Tanzil Project.

TERMS OF USE:

- Permission is granted to copy and distribute verbatim copies of this text, but CHANGING IT IS NOT ALLOWED.

- This Quran text can be used in any website or application, provided that its source (Tanzil Project) is clearly indicated, and a link is made to tanzil.net to enable users to keep track of changes.

- This copyright notice shall be included in all verbatim copies of the text, and shall be reproduced appropriately in all files derived from or containing substantial portion of this text.

Please check updates at: http://tanzil.net/updates/`;

const en = {
  about: {
    title: 'About Teduh',
    version: 'Version {{version}}',
    privacy: {
      title: 'Privacy',
      text: 'Teduh has no accounts, adverts or analytics, and does not use the internet. Your progress, settings and location stay on this phone. They are not in cloud backups, so removing the app removes them too.',
    },
    content: {
      title: 'About the text',
      text: 'Al-Ma’thurat was compiled by Hasan al-Banna. The transliteration, the Malay translations and the English translations of the supplications are model-written: an AI language model wrote them. No scholar has reviewed the content. If it differs from your teacher or booklet, follow them.',
    },
    quran: {
      title: 'Quran',
      text: 'The Arabic text is from the Tanzil Project, obtained through QUL by Tarteel. The English translation is by Saheeh International, obtained through quran-json (CC BY-SA 4.0), for non-commercial use.',
    },
    prayerTimes: {
      title: 'Prayer times and places',
      text: 'Times are calculated on this phone with Adhan by Batoul Apps (MIT). They are not an official timetable. Places are from GeoNames (CC BY 4.0). The zones of Malaysian towns are derived from jakim.geojson (CC BY-SA 4.0).',
    },
    fonts: {
      title: 'Fonts and icons',
      text: 'Amiri Quran © The Amiri Quran Project Authors, Manrope © The Manrope Project Authors and Plus Jakarta Sans © The Plus Jakarta Sans Project Authors, under the SIL Open Font License 1.1. Icons are by Lucide (ISC).',
    },
    tanzilNotice,
    tanzilLink: 'Open tanzil.net',
    licences: 'Open-source licences',
  },
};

const ms: typeof en = {
  about: {
    title: 'Tentang Teduh',
    version: 'Versi {{version}}',
    privacy: {
      title: 'Privasi',
      text: 'Teduh tiada akaun, iklan atau analitik, dan tidak menggunakan internet. Kemajuan, tetapan dan lokasi anda kekal dalam telefon ini. Semuanya tidak disandarkan ke awan, jadi akan hilang jika aplikasi ini dibuang.',
    },
    content: {
      title: 'Tentang teks',
      text: 'Al-Ma’thurat disusun oleh Hasan al-Banna. Bacaan rumi, terjemahan Melayu dan terjemahan Inggeris bagi doa ditulis oleh model bahasa AI. Kandungannya belum disemak oleh ulama. Jika berbeza daripada guru atau buku anda, ikutlah guru atau buku itu.',
    },
    quran: {
      title: 'Al-Quran',
      text: 'Teks Arab daripada Tanzil Project, diperoleh melalui QUL oleh Tarteel. Terjemahan Inggeris oleh Saheeh International, diperoleh melalui quran-json (CC BY-SA 4.0), untuk kegunaan bukan komersial.',
    },
    prayerTimes: {
      title: 'Waktu solat dan tempat',
      text: 'Waktu dikira dalam telefon ini dengan Adhan oleh Batoul Apps (MIT), dan bukan jadual rasmi. Nama tempat daripada GeoNames (CC BY 4.0). Zon bandar di Malaysia diperoleh daripada jakim.geojson (CC BY-SA 4.0).',
    },
    fonts: {
      title: 'Fon dan ikon',
      text: 'Amiri Quran © The Amiri Quran Project Authors, Manrope © The Manrope Project Authors dan Plus Jakarta Sans © The Plus Jakarta Sans Project Authors, di bawah SIL Open Font License 1.1. Ikon oleh Lucide (ISC).',
    },
    tanzilNotice,
    tanzilLink: 'Buka tanzil.net',
    licences: 'Lesen sumber terbuka',
  },
};

export const aboutStrings = { en, ms };
