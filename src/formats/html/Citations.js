/** Reads what a post likes or answers from its microformats, whether on a link or on an h-cite around it. */
export class Citations {
  constructor() {
    this.likeOf = new Set();
    this.inReplyTo = new Set();
    this.around = null;
    this.card = null;
  }

  open(element, classes, url) {
    const lists = [];
    if (classes?.has('u-like-of')) lists.push(this.likeOf);
    if (classes?.has('u-in-reply-to')) lists.push(this.inReplyTo);
    // A link inside an h-card names the cited post's author, not the post.
    if (classes?.has('h-card')) this.card ??= element;
    if (lists.length) {
      if (url) for (const list of lists) list.add(url);
      else this.around ??= { element, lists, named: null, first: null };
    } else if (url && this.around && !this.card) {
      this.around.first ??= url;
      if (classes?.has('u-url')) this.around.named ??= url;
    }
  }

  close(element) {
    if (this.card === element) this.card = null;
    if (this.around?.element !== element) return;
    const url = this.around.named ?? this.around.first;
    if (url) for (const list of this.around.lists) list.add(url);
    this.around = null;
  }
}
