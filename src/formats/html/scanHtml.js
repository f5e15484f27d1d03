import { decodeHTMLAttribute } from 'entities/decode';
import { Tokenizer } from 'htmlparser2';

export const NO_ATTRIBUTES = Object.freeze({});

// Text keeps its entities, which lets the tokenizer jump from tag to tag. Self-closing tags are
// honoured because Atom carries XHTML, where <iframe/> must not swallow the rest of the post.
const OPTIONS = { decodeEntities: false, recognizeSelfClosing: true, recognizeCDATA: true };

class Scanner {
  constructor(html, reader) {
    this.html = html;
    this.reader = reader;
    this.tag = '';
    this.attributes = NO_ATTRIBUTES;
    this.name = '';
    this.value = '';
  }

  ontext(start, end) {
    this.reader.text(this.html.slice(start, end));
  }

  oncdata(start, end, markLength) {
    this.reader.text(this.html.slice(start, end - markLength).replace(/&/g, '&amp;'));
  }

  onopentagname(start, end) {
    this.tag = this.html.slice(start, end).toLowerCase();
    this.attributes = NO_ATTRIBUTES;
  }

  onattribname(start, end) {
    this.name = this.html.slice(start, end).toLowerCase();
    this.value = '';
  }

  onattribdata(start, end) {
    this.value += this.html.slice(start, end);
  }

  onattribend() {
    if (this.attributes === NO_ATTRIBUTES) this.attributes = {};
    this.attributes[this.name] ??= this.value.includes('&') ? decodeHTMLAttribute(this.value) : this.value;
  }

  onopentagend() {
    this.reader.open(this.tag, this.attributes, false);
  }

  onselfclosingtag() {
    this.reader.open(this.tag, this.attributes, true);
  }

  onclosetag(start, end) {
    this.reader.close(this.html.slice(start, end).toLowerCase());
  }

  oncomment() {}
  ondeclaration() {}
  onprocessinginstruction() {}
  onend() {}
}

/**
 * Reports tags as written, unbalanced or not, to `reader.open(name, attributes, isSelfClosing)` and
 * `reader.close(name)`, and the text between them, entities not yet decoded, to `reader.text(source)`.
 */
export function scanHtml(html, reader) {
  const tokenizer = new Tokenizer(OPTIONS, new Scanner(html, reader));
  tokenizer.write(html);
  tokenizer.end();
}
