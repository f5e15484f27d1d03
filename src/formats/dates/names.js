// How month names begin in the languages that feeds are wrongly localised into, without accents.
const MONTHS = [
  'jan ene gen sty led oca tammi янв січ',
  'feb fev lut uno sub helmi фев лют',
  'mar mrt mrz maa mae bre мар бер',
  'apr avr abr kwi dub nis huhti апр кві',
  'may mai mag mei maj kve touko маи мая тра',
  'jun juin giu cze haz kesa июн чер',
  'jul juil lug lip tem heina июл лип',
  'aug aou ago agu sie srp elo авг сер',
  'sep set wrz zar eyl syys сен вер',
  'oct okt ott out paz rij eki loka окт жов',
  'nov lis kas marras ноя лис',
  'dec dez dic des gru pro ara joulu дек гру',
];
const MONTH_BY_START = new Map(
  MONTHS.flatMap((starts, month) => starts.split(' ').map((start) => [start, month + 1])),
);

/** 1 to 12 for a lower-case word that names a month. */
export function monthNumber(word) {
  for (let length = Math.min(word.length, 6); length >= 3; length--) {
    const month = MONTH_BY_START.get(word.slice(0, length));
    if (month) return month;
  }
  return undefined;
}

// Hours east of UTC. Where a name has several meanings, RFC 822's comes first, then the most used.
export const ZONE_HOURS = new Map(
  Object.entries({
    z: 0,
    ut: 0,
    utc: 0,
    gmt: 0,
    wet: 0,
    west: 1,
    bst: 1,
    cet: 1,
    met: 1,
    mez: 1,
    wat: 1,
    cest: 2,
    mest: 2,
    mesz: 2,
    eet: 2,
    sast: 2,
    eest: 3,
    msk: 3,
    eat: 3,
    idt: 3,
    trt: 3,
    msd: 4,
    pkt: 5,
    ist: 5.5,
    ict: 7,
    wib: 7,
    hkt: 8,
    sgt: 8,
    pht: 8,
    myt: 8,
    awst: 8,
    jst: 9,
    kst: 9,
    acst: 9.5,
    aest: 10,
    acdt: 10.5,
    aedt: 11,
    nzst: 12,
    nzdt: 13,
    ndt: -2.5,
    nst: -3.5,
    brt: -3,
    art: -3,
    adt: -3,
    ast: -4,
    edt: -4,
    est: -5,
    cdt: -5,
    cst: -6,
    mdt: -6,
    mst: -7,
    pdt: -7,
    pst: -8,
    akdt: -8,
    akst: -9,
    hst: -10,
  }),
);
