const failure = (status, error, description) => ({ status, json: { error, error_description: description } });
const invalid = (description) => failure(400, 'invalid_request', description);
const COMMANDS = /^(?:h|access_token|action|url)$/;

/** The Micropub endpoint: sections 3.2 to 3.8 of the W3C Recommendation, bar updates. */
export async function answerMicropub(site, request) {
  if (request.method === 'GET')
    return refusal(site, request) ?? query(site, new URL(request.url).searchParams);

  const isJson = request.headers.get('content-type')?.startsWith('application/json');
  if (isJson && !site.takesJson) return invalid('This site takes form posts only.');
  const form = isJson ? null : await request.formData();
  const { action = 'create', url, properties } = isJson ? await request.json() : fromForm(form);
  const refused = refusal(site, request, { form, scope: action === 'undelete' ? 'delete' : action });
  if (refused) return refused;
  if (action === 'create') return create(site, properties);

  const post = site.posts.find((one) => one.url === url && !(one.deleted && action === 'delete'));
  if (!post || !['delete', 'undelete'].includes(action)) return invalid('No such post or action.');
  post.deleted = action === 'delete';
  return { status: 204 };
}

/** The media endpoint. */
export async function upload(site, request) {
  const form = await request.formData();
  const refused = refusal(site, request, { form, scope: 'media' });
  if (refused) return refused;
  if (!(form.get('file') instanceof Blob)) return invalid('The part named "file" is missing.');
  return { status: 201, headers: { location: await storeFile(site, form.get('file')) } };
}

function refusal(site, request, { form, scope } = {}) {
  const inHeader = request.headers.get('authorization')?.match(/^Bearer (.+)$/)?.[1];
  const inBody = form?.get('access_token');
  if (inHeader && inBody) return invalid('The token was sent twice.');
  const granted = site.auth.scopesOf(inHeader ?? inBody);
  if (!granted) return failure(401, 'unauthorized', 'The token is unknown or has expired.');
  if (scope && !granted.includes(scope))
    return failure(401, 'insufficient_scope', `The token may not ${scope}.`);
  return null;
}

function fromForm(form) {
  const properties = {};
  for (const [name, value] of form) {
    if (!COMMANDS.test(name)) (properties[name.replace(/\[\]$/, '')] ??= []).push(value);
  }
  return { action: form.get('action') ?? undefined, url: form.get('url'), properties };
}

async function create(site, properties) {
  if (!properties || !Object.values(properties).every(Array.isArray)) {
    return invalid('Every property must be an array.');
  }
  if (properties.photo) {
    if (site.mediaEndpoint && properties.photo.some((photo) => photo instanceof Blob)) {
      return invalid('Upload files to the media endpoint.');
    }
    properties.photo = await Promise.all(
      properties.photo.map((photo) => (photo instanceof Blob ? storeFile(site, photo) : photo)),
    );
  }
  const kept = Object.entries(properties).filter(([name]) => !name.startsWith('mp-'));
  const url = site.address(`/posts/${site.posts.length + 1}`);
  const published = [new Date(site.now?.() ?? Date.now()).toISOString()];
  site.posts.push({ url, properties: { published, ...Object.fromEntries(kept) } });
  return { status: site.building ? 202 : 201, headers: { location: url } };
}

async function storeFile(site, file) {
  const bytes = Buffer.from(await file.arrayBuffer());
  const url = site.address(`/files/${encodeURIComponent(file.name)}`);
  site.media.push({ url, type: file.type, bytes });
  return url;
}

function query(site, parameters) {
  if (parameters.get('q') === 'config') {
    return {
      json: {
        'media-endpoint': site.mediaEndpoint ? site.address('/media') : undefined,
        'post-types': site.postTypes?.map((type) => ({ type, name: type })),
      },
    };
  }
  if (parameters.get('q') !== 'source') return invalid('No such query.');

  const entry = ({ url, properties }) => ({ type: ['h-entry'], properties: { url: [url], ...properties } });
  const post = site.published().find(({ url }) => url === parameters.get('url'));
  if (post) return { json: entry(post) };
  if (parameters.has('url') || !site.listsPosts) return invalid('No such post.');

  const from = Number(parameters.get('offset'));
  const page = newestFirst(site.published()).slice(from, from + Number(parameters.get('limit') ?? 10));
  return { json: { items: page.map(entry) } };
}

export function newestFirst(posts) {
  const time = (post) => Date.parse(post.properties.published[0]);
  return posts.toReversed().sort((a, b) => time(b) - time(a));
}
