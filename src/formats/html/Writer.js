import { collapseSpace } from '../text/collapseSpace.js';
import { withoutControls } from '../text/withoutControls.js';
import { Addresses } from './Addresses.js';
import {
  attribute,
  authorDirection,
  keptClasses,
  plainAttributes,
  safeId,
  tagForStyle,
} from './attributes.js';
import { Citations } from './Citations.js';
import { OpenElements } from './OpenElements.js';
import { replyLink } from './replyLink.js';
import { NO_ATTRIBUTES } from './scanHtml.js';
import { Words } from './Words.js';

// Deeper elements lose their tags and keep their words. Browsers stop nesting at 512.
const DEEPEST = 200;
const NOT_SPACE = /[^ \n\t\r]/;
const NOT_PLAIN = /[&<>\0-\x1f\xa0]| {2}/;
const MARKUP = /[&<>]/g;
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const escapeOne = (character) => ESCAPES[character];

/** Builds balanced HTML, and its plain text, from elements that the allow-list has passed. */
export class Writer {
  constructor(baseUrl) {
    this.addresses = new Addresses(baseUrl);
    this.citations = new Citations();
    this.elements = new OpenElements((element) => this.end(element));
    this.pieces = [];
    this.words = new Words();
    this.anchors = [];
    this.mailLinks = [];
    this.depth = 0;
    this.shownCount = 0;
    this.dropping = null;
    this.directed = null;
    this.undecided = null;
  }

  /** Adds text, which `decode` turns into characters if it is still HTML source. */
  text(source, decode) {
    if (!NOT_SPACE.test(source)) {
      this.pieces.push(source);
      this.words.space();
      return;
    }
    let words = source;
    if (NOT_PLAIN.test(source)) {
      const text = withoutControls(decode ? decode(source) : source);
      this.pieces.push(text.replace(MARKUP, escapeOne));
      words = collapseSpace(text);
    } else this.pieces.push(source);
    this.words.add(words);
    if (words === '' || words === ' ') return;
    this.shownCount++;
    this.undecided = null;
  }

  /** Opens an element that writes no tags, so that its end tag has something to end. */
  openUnwritten(family, partsWords = false) {
    const element = { family, tag: '', partsWords, outerDepth: 0, anchor: null };
    this.elements.push(element);
    if (partsWords) this.text(' ');
    return element;
  }

  /** `extra` holds attributes that the caller has already made safe. Returns the open element. */
  open(rule, attributes, extra = '', link = null) {
    this.elements.makeRoomFor(rule);
    if (this.depth >= DEEPEST && !rule.isVoid) return this.openUnwritten(rule.family, rule.partsWords);
    const { family, partsWords } = rule;
    const element = { family, tag: rule.tag, partsWords, outerDepth: 0, anchor: null };
    let written = extra;
    let mayBeEmpty = false;
    let classes = null;
    let direction = '';
    if (attributes !== NO_ATTRIBUTES) {
      const id = this.id(attributes.id || (rule.tag === 'a' && attributes.name));
      classes = keptClasses(attributes);
      direction = authorDirection(attributes);
      mayBeEmpty = Boolean(id || classes);
      written +=
        id + (classes ? ` class="${[...classes].join(' ')}"` : '') + plainAttributes(rule, attributes);
      if (rule.tag === 'span' && attributes.style) element.tag = tagForStyle(attributes.style);
    }
    if (direction || rule.takesDirection) written += this.direction(element, direction);
    if (!written && !link && (element.tag === 'span' || element.tag === 'a'))
      return this.openUnwritten(family);

    if (classes || link) this.citations.open(element, classes, link?.url);
    if (element.tag === 'a') {
      element.anchor = {
        link,
        written,
        mayBeEmpty,
        at: this.pieces.length,
        shownBefore: this.shownCount,
        endAt: 0,
      };
      this.anchors.push(element.anchor);
      if (link?.contact) this.mailLinks.push({ href: link.contact, attributes, anchor: element.anchor });
    }
    this.pieces.push(`<${element.tag}${written}>`);
    if (partsWords) this.words.space();
    if (mayBeEmpty || extra) this.shownCount++;
    if (rule.isVoid) this.forget(element);
    else {
      this.depth++;
      this.elements.push(element);
    }
    return element;
  }

  id(written) {
    const id = written && safeId(written);
    if (!id || this.addresses.ids.has(id)) return '';
    this.addresses.ids.add(id);
    return attribute('id', id);
  }

  // dir="auto" skips children that have their own dir. So the first block inside a list or quotation
  // has none: its words then decide on which side the bullets or the rule go.
  direction(element, chosen) {
    if (chosen) {
      this.directed ??= element;
      return ` dir="${chosen}"`;
    }
    if (this.directed || this.undecided) return '';
    this.undecided = element;
    return ' dir="auto"';
  }

  end(element) {
    const { tag, anchor } = element;
    if (tag) {
      if (anchor && (anchor.mayBeEmpty || this.shownCount > anchor.shownBefore))
        anchor.endAt = this.pieces.length;
      this.pieces.push(anchor ? '' : `</${tag}>`);
      this.depth--;
      if (element.partsWords) this.words.space();
      this.forget(element);
    } else if (element.partsWords) this.text(' ');
    if (this.dropping === element) this.dropping = null;
  }

  forget(element) {
    if (this.directed === element) this.directed = null;
    if (this.undecided === element) this.undecided = null;
    this.citations.close(element);
  }

  /** Adds a link's words, and the few that lead up to it. */
  withWording({ href, attributes, anchor }) {
    const before = this.pieces[anchor.at - 1]?.slice(-40) ?? '';
    return { href, attributes, text: before + this.pieces.slice(anchor.at + 1, anchor.endAt).join('') };
  }

  // Links are written last: only now is it known which have content, and which "#name" has a target.
  finish() {
    this.elements.closeFrom(1);
    for (const { link, written, at, endAt } of this.anchors) {
      const attributes = endAt ? (link ? this.addresses.href(link) : '') + written : '';
      this.pieces[at] = attributes && `<a${attributes}>`;
      if (attributes) this.pieces[endAt] = '</a>';
    }
    return {
      html: this.pieces.join('').trim(),
      text: this.words.line.trim(),
      links: [...this.addresses.links],
      likeOf: [...this.citations.likeOf],
      inReplyTo: [...this.citations.inReplyTo],
      mailto: this.mailLinks.length ? replyLink(this.mailLinks.map((link) => this.withWording(link))) : null,
    };
  }
}
