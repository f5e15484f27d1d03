// What the People tab and topics need, which the browser loads on first use.
export { blogrollOf, blogsLinkedBy, partnersOf } from './connections.js';
export { sharedLinks } from './discussions.js';
export { recommendations } from './recommendations.js';
export { connectSearchService, searchKnownSites, searchTheWeb } from './search.js';
export { findFeedOf } from './suggestions.js';
export { followTopic, newsChoices, refreshTopic } from './topics.js';
export { visitPeople } from './visits.js';
