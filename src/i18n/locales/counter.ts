const en = {
  counter: {
    title: 'Counter',
    rounds: 'Rounds: {{rounds}}',
    hint: 'Tap anywhere to count',
    atMaximum: 'The counter stops at 999,999. Reset it to go on.',
    target: 'Target',
    vibration: 'Vibration',
    resetTitle: 'Reset the counter?',
    resetDescription: 'The count and rounds return to 0. Your target stays.',
    targetTitle: 'Set target',
    targetDescription: 'Reaching the target finishes a round, and the count starts again.',
    targetPresets: 'Common targets',
    noTarget: 'None',
    targetInput: 'Or type a target',
    targetPlaceholder: 'No target',
    invalidTarget: 'Enter a whole number from 1 to 9,999.',
    carryOver_one: 'Your count of {{current}} becomes 1 more round and {{remainder}}.',
    carryOver_other: 'Your count of {{current}} becomes {{count}} more rounds and {{remainder}}.',
  },
};

const ms: typeof en = {
  counter: {
    title: 'Tasbih',
    rounds: 'Pusingan: {{rounds}}',
    hint: 'Ketik di mana-mana untuk kira',
    atMaximum: 'Kiraan berhenti pada 999,999. Set semula untuk meneruskan.',
    target: 'Sasaran',
    vibration: 'Getaran',
    resetTitle: 'Set semula tasbih?',
    resetDescription: 'Kiraan dan pusingan kembali kepada 0. Sasaran anda kekal.',
    targetTitle: 'Tetapkan sasaran',
    targetDescription: 'Apabila sasaran dicapai, satu pusingan selesai dan kiraan bermula semula.',
    targetPresets: 'Sasaran lazim',
    noTarget: 'Tiada',
    targetInput: 'Atau taip sasaran',
    targetPlaceholder: 'Tiada sasaran',
    invalidTarget: 'Masukkan nombor bulat dari 1 hingga 9,999.',
    // Hermes has no Intl.PluralRules, so i18next selects `_one` for Malay too.
    carryOver_one: 'Kiraan {{current}} anda menjadi 1 pusingan lagi, berbaki {{remainder}}.',
    carryOver_other:
      'Kiraan {{current}} anda menjadi {{count}} pusingan lagi, berbaki {{remainder}}.',
  },
};

export const counterStrings = { en, ms };
