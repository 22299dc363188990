/** SVG drawings of the widgets, with example values, for the launcher's widget picker. */

type GetString = (name: string) => string;

const LABEL_FONT = 'font-family="Plus Jakarta Sans" font-weight="600"';
const NUMBER_FONT = 'font-family="Manrope" font-weight="700"';

const EXAMPLE_TIMES = [
  { prayer: 'fajr', time: '6:10' },
  { prayer: 'dhuhr', time: '1:22' },
  { prayer: 'asr', time: '4:45' },
  { prayer: 'maghrib', time: '7:21' },
  { prayer: 'isha', time: '8:35' },
];

export function drawPrayerPreview(getString: GetString, language: string): string {
  const date = new Date(2027, 0, 10);
  const weekday = date.toLocaleDateString(language, { weekday: 'long' });
  const cells = EXAMPLE_TIMES.map(({ prayer, time }, index) => {
    const x = 38.4 + index * 60.8;
    const isNext = prayer === 'asr';
    return `
      <text x="${x}" y="61" ${LABEL_FONT} font-size="12" fill="${isNext ? '#FED65B' : '#4F5A53'}">${getString(`prayer_${prayer}`)}</text>
      <text x="${x}" y="81" ${NUMBER_FONT} font-size="17" fill="${isNext ? '#FFFFFF' : '#1B1D0E'}">${time}</text>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="312" viewBox="0 0 320 104">
    <rect width="320" height="104" rx="24" fill="#FBF9E8"/>
    <text x="18" y="27" ${LABEL_FONT} font-size="16" fill="#003527">Kuala Lumpur</text>
    <text x="302" y="26" ${LABEL_FONT} font-size="12" fill="#4F5A53" text-anchor="end">${weekday}, 10 Jan</text>
    <rect x="129.6" y="38" width="60.8" height="58" rx="16" fill="#064E3B"/>
    <g text-anchor="middle">${cells.join('')}</g>
  </svg>`;
}

export function drawCounterPreview(getString: GetString): string {
  const heading = getString('counter_widget_rounds').replace('%1$,d', '2').toUpperCase();
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 160 160">
    <rect width="160" height="160" rx="24" fill="#003527"/>
    <g text-anchor="middle">
      <text x="80" y="34" ${LABEL_FONT} font-size="12" letter-spacing="1" fill="#FED65B">${heading}</text>
      <text x="80" y="96" ${NUMBER_FONT} font-size="60" fill="#FFFFFF">21</text>
      <text x="80" y="137" ${LABEL_FONT} font-size="12" fill="#CFE9DD">/ 33</text>
    </g>
    <rect x="28" y="111" width="104" height="6" rx="3" fill="#FFFFFF" opacity="0.16"/>
    <rect x="28" y="111" width="66" height="6" rx="3" fill="#FED65B"/>
    <g transform="translate(130 130) scale(0.75)" fill="none" stroke="#CFE9DD" stroke-width="1.75" stroke-linecap="round">
      <path d="M11 7H20M4 17H13"/><circle cx="7" cy="7" r="3"/><circle cx="17" cy="17" r="3"/>
    </g>
  </svg>`;
}
