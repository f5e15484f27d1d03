const UNEVEN_SPACE = /[ \t\n\r\xa0]{2,}|[\t\n\r\xa0]/g;

/** Makes each run of spaces and line breaks one space. The ends are kept, since more text may join them. */
export const evenlySpaced = (text) => text.replace(UNEVEN_SPACE, ' ');

/** Joins runs of text, each already evenly spaced, so that no second pass over a long post is needed. */
export class Words {
  constructor() {
    this.line = '';
    this.endsInSpace = true;
  }

  space() {
    if (!this.endsInSpace) this.line += ' ';
    this.endsInSpace = true;
  }

  add(run) {
    if (run === '') return;
    this.line += this.endsInSpace && run[0] === ' ' ? run.slice(1) : run;
    this.endsInSpace = run[run.length - 1] === ' ';
  }
}
